import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Gradient } from '@/components/ui/Gradient';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';

export function UserBubble({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <Gradient name="ownMessage" style={[styles.bubble, styles.user]}>
      <AppText selectable color="onGradient">
        {text}
      </AppText>
    </Gradient>
  );
}

/** A string in `children` is rendered as body text. */
export function AssistantBubble({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, styles.assistant]}>
      {typeof children === 'string' ? <AppText>{children}</AppText> : children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.button,
  },
  user: { alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs },
  assistant: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
