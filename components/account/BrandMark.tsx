import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Gradient } from '@/components/ui/Gradient';
import { Icon } from '@/components/ui/Icon';
import { radius, sizes, spacing } from '@/constants/theme';

export function BrandMark(): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.logo}>
        <Gradient name="brand" style={styles.tile}>
          <Icon name="build" color="onGradient" size={28} />
        </Gradient>
        <AppText role="heading" variant="title" allowFontScaling={false} style={styles.name}>
          Snagline
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary" align="center">
        Report it in seconds. Watch it get fixed.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  name: { fontSize: 30, lineHeight: 42 },
});
