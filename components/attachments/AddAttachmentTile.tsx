import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes, spacing } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';
import { MAX_ATTACHMENT_COUNT } from '@/domain/attachments/media';

import { TILE_GAP, TILE_SIZE, TILE_TEXT_PROPS } from './tileLayout';

const LONG_LABEL = 'Add photo or video';

function getIdleLabel(attachmentCount: number): string {
  if (attachmentCount === 0) {
    return LONG_LABEL;
  }
  return attachmentCount < MAX_ATTACHMENT_COUNT ? 'Add' : 'Full';
}

interface AddAttachmentTileProps {
  attachmentCount: number;
  isImporting: boolean;
  onPress: () => void;
}

/** A full-width row while it is the gallery's only content, and a square among other tiles. */
export function AddAttachmentTile({
  attachmentCount,
  isImporting,
  onPress,
}: AddAttachmentTileProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Touchable
      aria-label={LONG_LABEL}
      aria-busy={isImporting}
      disabled={attachmentCount >= MAX_ATTACHMENT_COUNT || isImporting}
      onPress={onPress}
      style={[styles.tile, attachmentCount === 0 && styles.row, isImporting && styles.busy]}
    >
      {isImporting ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon name="camera-outline" color="accent" size={24} />
      )}
      <AppText {...(attachmentCount > 0 && TILE_TEXT_PROPS)} weight="medium" color="accent">
        {isImporting ? 'Adding…' : getIdleLabel(attachmentCount)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: TILE_SIZE,
    minHeight: TILE_SIZE,
    marginTop: TILE_GAP,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
  row: {
    width: '100%',
    minHeight: sizes.control,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  // Overrides the disabled style, because progress must stay legible.
  busy: { opacity: 1 },
}));
