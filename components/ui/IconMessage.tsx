import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { spacing, type ColorName } from '@/constants/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

const SHORT_WINDOW_HEIGHT = 700;

export interface IconMessageProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message?: string;
}

/** A large icon above a centred heading and explanation. */
export function IconMessage({ icon, color, title, message }: IconMessageProps): ReactElement {
  const isShortWindow = useSafeAreaFrame().height < SHORT_WINDOW_HEIGHT;
  return (
    <View style={styles.container}>
      <IconTile icon={icon} color={color} shape="circle" size={isShortWindow ? 56 : 112} />
      <AppText
        role="heading"
        variant={isShortWindow ? 'cardTitle' : 'heading'}
        align="center"
        style={!isShortWindow && styles.spacedTitle}
      >
        {title}
      </AppText>
      {!!message && (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm },
  spacedTitle: { marginTop: spacing.md },
});
