import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Fits inside its parent, and is decorative unless it has an `accessibilityLabel`. */
export function FittedImage({ accessibilityLabel = '', ...imageProps }: ImageProps): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <Image
        accessible={accessibilityLabel !== ''}
        accessibilityLabel={accessibilityLabel}
        contentFit="contain"
        style={StyleSheet.absoluteFill}
        {...imageProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { pointerEvents: 'none' } });
