import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Gradient } from '@/components/ui/Gradient';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { applyAlpha, gradients, radius, spacing } from '@/constants/theme';

import { TabBarLabel } from './TabBarLabel';

const DIAMETER = 58;

export function NewTicketButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Touchable aria-label="New ticket" onPress={onPress} style={styles.button}>
      <View style={styles.ring}>
        <Gradient name="brand" style={styles.circle}>
          <Icon name="add" color="onGradient" size={32} />
        </Gradient>
      </View>
      <TabBarLabel color="text">New ticket</TabBarLabel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', paddingBottom: 9 },
  ring: {
    padding: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: applyAlpha(gradients.brand[1], 0.22),
  },
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DIAMETER / 2,
  },
});
