import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/theme';

interface StatisticsCardProps {
  title: string;
  subtitle?: string;
  children?: ReactNode;
}

export function StatisticsCard({ title, subtitle, children }: StatisticsCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View>
        <AppText role="heading" variant="cardTitle">
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
