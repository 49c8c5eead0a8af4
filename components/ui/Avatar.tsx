import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';

const AVATAR_COLORS: readonly ColorName[] = ['open', 'resolved', 'high', 'in_progress', 'accent'];

function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
  const firstAndLast = initials.length > 2 ? [initials[0], initials.at(-1)] : initials;
  return firstAndLast.join('').toUpperCase();
}

function getAvatarColor(name: string): ColorName {
  const hash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[hash % AVATAR_COLORS.length] ?? 'accent';
}

interface AvatarProps {
  name: string;
  size?: number;
}

/** Decorative: the enclosing row supplies the person's name to screen readers. */
export const Avatar = memo(function Avatar({ name, size = 40 }: AvatarProps): ReactElement {
  const { tints } = useTheme();
  const color = getAvatarColor(name);
  const backgroundColor = tints[color];
  const fontSize = Math.max(10, Math.round(size * 0.35));
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: size / 3, backgroundColor },
      ]}
    >
      <AppText
        allowFontScaling={false}
        weight="semibold"
        color={color}
        style={{ fontSize, lineHeight: fontSize * 1.5 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
