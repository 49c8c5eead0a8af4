import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { spacing } from '@/constants/theme';
import { useToast } from '@/contexts/ToastContext';
import { INVITE_CODE_LENGTH } from '@/domain/accountValidation';
import { useServices } from '@/hooks/useServices';

interface CodeDisplayProps {
  code: string;
  caption: string;
  /** The text that the Share button sends. */
  shareMessage: string;
}

export function CodeDisplay({ code, caption, shareMessage }: CodeDisplayProps): ReactElement {
  const { textSharing } = useServices();
  const { showToast } = useToast();

  function copyCode(): void {
    textSharing.copyText(code).then(
      () => showToast('Code copied'),
      () => showToast('Couldn’t copy the code', 'error'),
    );
  }

  function shareCode(): void {
    textSharing
      .shareText(shareMessage)
      .catch(() => showToast('Couldn’t share the code. Copy it instead.', 'error'));
  }

  return (
    <View>
      <AppText
        variant="title"
        color="accent"
        align="center"
        allowFontScaling={false}
        style={[styles.code, code.length > INVITE_CODE_LENGTH && styles.longCode]}
      >
        {code}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center" style={styles.caption}>
        {caption}
      </AppText>
      <ButtonRow>
        <Button variant="outline" icon="copy-outline" label="Copy" onPress={copyCode} />
        <Button icon="share-outline" label="Share" onPress={shareCode} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 36, lineHeight: 52, letterSpacing: 6 },
  longCode: { fontSize: 30, letterSpacing: 4 },
  caption: { marginBottom: spacing.lg },
});
