import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { applyAlpha, themes } from '@/constants/theme';
import type { SyncState } from '@/domain/outbox/outboxItem';

import { TILE_TEXT_PROPS } from './tileLayout';

interface UploadIndicator {
  icon: IconName;
  /** Short enough for a tile. */
  label: string;
  /** For screen readers. */
  description: string;
  isError?: boolean;
}

/** `progress` is defined, from 0 to 1, only during an upload. */
export function getUploadIndicator(
  state: SyncState,
  progress: number | undefined,
): UploadIndicator {
  if (progress !== undefined) {
    const percentage = `${Math.round(progress * 100)}%`;
    return { icon: 'cloud-upload', label: percentage, description: `${percentage} sent` };
  }
  switch (state) {
    case 'pending':
      return { icon: 'cloud-upload-outline', label: 'Pending', description: 'pending' };
    case 'waitingForWifi':
      return { icon: 'wifi', label: 'Waiting', description: 'waiting for Wi-Fi' };
    default:
      return {
        icon: 'alert-circle',
        label: 'Failed',
        description: 'failed to send',
        isError: true,
      };
  }
}

interface UploadOverlayProps {
  indicator: UploadIndicator;
  progress: number | undefined;
}

/** Covers the thumbnail of an attachment that has not uploaded. */
export function UploadOverlay({ indicator, progress }: UploadOverlayProps): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim, indicator.isError && styles.errorScrim]}>
      <Icon name={indicator.icon} color="onGradient" size={22} />
      <AppText {...TILE_TEXT_PROPS} color="onGradient">
        {indicator.label}
      </AppText>
      {progress !== undefined && (
        <View style={[styles.progressBar, { width: `${progress * 100}%` }]} />
      )}
    </View>
  );
}

// The scrims lie on a photo and carry white text, so they are the same in both themes.
const styles = StyleSheet.create({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: themes.dark.colors.backdrop,
  },
  errorScrim: { backgroundColor: applyAlpha(themes.light.colors.error, 0.85) },
  progressBar: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    height: 5,
    backgroundColor: themes.dark.colors.primary,
  },
});
