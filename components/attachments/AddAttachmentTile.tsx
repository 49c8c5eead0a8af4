import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { radius } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';

import { TILE_GAP, TILE_SIZE, TILE_TEXT_PROPS } from './tileLayout';

interface AddAttachmentTileProps {
  isFull: boolean;
  isImporting: boolean;
  onPress: () => void;
}

export function AddAttachmentTile({
  isFull,
  isImporting,
  onPress,
}: AddAttachmentTileProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const idleLabel = isFull ? 'Full' : 'Add';
  return (
    <Touchable
      aria-label="Add photo or video"
      aria-busy={isImporting}
      disabled={isFull || isImporting}
      onPress={onPress}
      style={styles.tile}
    >
      {isImporting ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon name="camera-outline" color="accent" size={24} />
      )}
      <AppText {...TILE_TEXT_PROPS} weight="medium" color="accent">
        {isImporting ? 'Adding…' : idleLabel}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    marginTop: TILE_GAP,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
}));
