import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { CATEGORY_LABELS } from '@/domain/labels';
import type { Category } from '@/types/models';

import { CATEGORY_ICONS } from './ticketIcons';

export function CategoryLabel({ category }: { category: Category }): ReactElement {
  return (
    <View style={styles.label}>
      <Icon name={CATEGORY_ICONS[category]} color="accent" size={15} />
      <AppText weight="medium">{CATEGORY_LABELS[category]}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
});
