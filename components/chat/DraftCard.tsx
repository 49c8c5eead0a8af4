import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryLabel } from '@/components/tickets/CategoryLabel';
import { FieldRow } from '@/components/tickets/FieldRow';
import { PriorityLabel } from '@/components/tickets/PriorityLabel';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { spacing } from '@/constants/theme';
import type { ChatDraft } from '@/domain/chat/conversation';

interface DraftCardProps {
  draft: ChatDraft;
  onAccept: (draft: ChatDraft) => void;
}

export function DraftCard({ draft, onAccept }: DraftCardProps): ReactElement {
  return (
    <Card highlighted style={styles.card}>
      <View style={styles.overline}>
        <Icon name="sparkles" color="accent" size={14} />
        <AppText variant="sectionLabel" color="accent">
          Draft ticket
        </AppText>
      </View>
      <AppText role="heading" variant="heading">
        {draft.title}
      </AppText>
      <View>
        <FieldRow label="Category">
          <CategoryLabel category={draft.category} />
        </FieldRow>
        <FieldRow label="Priority">
          <PriorityLabel priority={draft.priority} />
        </FieldRow>
        <FieldRow label="Location">
          {draft.location || <AppText color="textSecondary">Not given yet</AppText>}
        </FieldRow>
      </View>
      <Button label="Use draft" onPress={() => onAccept(draft)} />
      <AppText variant="caption" color="textSecondary" align="center">
        No ticket is created until you submit.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  overline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
