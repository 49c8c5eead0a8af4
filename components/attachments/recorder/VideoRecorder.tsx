import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { ErrorState } from '@/components/ui/ErrorState';
import { TorchButton } from '@/components/ui/TorchButton';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import {
  formatVideoDuration,
  MAX_VIDEO_DURATION_SEC,
  type PickedMedia,
} from '@/domain/attachments/media';
import { usePreferences } from '@/hooks/account/usePreferences';
import { useRecording } from '@/hooks/attachments/useRecording';
import { usePermission } from '@/hooks/device/usePermission';
import { useServices } from '@/hooks/useServices';

import { MediaToolbar } from '../MediaToolbar';

interface VideoRecorderProps {
  onRecord: (video: PickedMedia) => void;
  onClose: () => void;
}

/** Closing it during a recording keeps what has been recorded. */
export function VideoRecorder({ onRecord, onClose }: VideoRecorderProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { crashReporter, systemSettings, videoRecorder } = useServices();
  const { dataSaver } = usePreferences().preferences;
  const microphone = usePermission(videoRecorder.microphonePermission);
  const { controlsRef, status, elapsedSec, canStop, ...recording } = useRecording(onRecord);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isRecording = status === 'recording';
  const closeRecorder = canStop ? recording.stopRecording : onClose;

  // A tapped push hides the recorder without unmounting it, and the camera would keep running.
  useEffect(() => navigation.addListener('blur', closeRecorder), [closeRecorder, navigation]);

  return (
    <>
      <MediaToolbar
        title={`${formatVideoDuration(elapsedSec)} / ${formatVideoDuration(MAX_VIDEO_DURATION_SEC)}`}
        onClose={closeRecorder}
        action={<TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
      />
      <View style={styles.viewfinder}>
        {status === 'failed' && (
          <ErrorState
            title="The camera stopped"
            message="Another app may be using it, or your phone may be out of space."
            onRetry={recording.restartCamera}
          />
        )}
        {status !== 'failed' && microphone.status && (
          <videoRecorder.Viewfinder
            ref={controlsRef}
            dataSaver={dataSaver}
            isMuted={microphone.status !== 'granted'}
            isTorchOn={isTorchOn}
            onReady={recording.handleReady}
            onError={recording.handleError}
          />
        )}
      </View>
      <View style={styles.controls}>
        {microphone.status === 'denied' && (
          <Banner
            tone="warning"
            icon="mic-off"
            message="Microphone access is off, so this video will have no sound."
            action={{
              label: 'Open settings',
              onPress: () => systemSettings.openSettings().catch(crashReporter.reportError),
            }}
          />
        )}
        <Touchable
          aria-label={isRecording ? 'Stop recording' : 'Start recording'}
          disabled={status !== 'ready' && !canStop}
          onPress={isRecording ? recording.stopRecording : recording.startRecording}
          style={styles.shutter}
        >
          <View style={isRecording ? styles.stopMark : styles.recordMark} />
        </Touchable>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewfinder: { flex: 1 },
  controls: { gap: spacing.md, padding: spacing.gutter },
  shutter: {
    alignSelf: 'center',
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 4,
    borderColor: colors.text,
  },
  recordMark: { width: 58, height: 58, borderRadius: radius.full, backgroundColor: colors.badge },
  stopMark: { width: 32, height: 32, borderRadius: radius.chip, backgroundColor: colors.badge },
}));
