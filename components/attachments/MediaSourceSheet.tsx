import { useState, type ReactElement } from 'react';

import { OptionSheet, type SheetOption } from '@/components/ui/OptionSheet';
import { PermissionSheet } from '@/components/ui/PermissionSheet';
import { MAX_VIDEO_DURATION_SEC } from '@/domain/attachments/media';
import { usePreferences } from '@/hooks/account/usePreferences';
import type { PickMedia } from '@/hooks/attachments/useMediaImport';
import { usePermission } from '@/hooks/device/usePermission';
import { useServices } from '@/hooks/useServices';

import { MediaOverlay } from './MediaOverlay';
import { VideoRecorder } from './recorder/VideoRecorder';

type Source = 'photo' | 'video' | 'gallery';

interface MediaSourceSheetProps {
  visible: boolean;
  maxCount: number;
  onPick: (pickMedia: PickMedia) => void;
  onClose: () => void;
}

const CAMERA_DENIED_TITLE = 'Camera access is off';

function getOptions(isCameraDenied: boolean, maxCount: number): SheetOption<Source>[] {
  const denial = isCameraDenied && {
    description: CAMERA_DENIED_TITLE,
    color: 'textSecondary' as const,
  };
  return [
    { value: 'photo', icon: 'camera', label: 'Take a photo', ...denial },
    {
      value: 'video',
      icon: 'videocam',
      label: 'Record a video',
      description: `Up to ${MAX_VIDEO_DURATION_SEC} seconds`,
      ...denial,
    },
    {
      value: 'gallery',
      icon: 'images',
      label: 'Choose from gallery',
      description: maxCount === 1 ? 'You can add 1 more' : `You can add up to ${maxCount}`,
    },
  ];
}

/** Offers the camera and the gallery, and asks for the camera permission on first use. */
export function MediaSourceSheet({
  visible,
  maxCount,
  onPick,
  onClose,
}: MediaSourceSheetProps): ReactElement {
  const { crashReporter, mediaPicker, videoRecorder } = useServices();
  const { dataSaver } = usePreferences().preferences;
  const camera = usePermission(mediaPicker.cameraPermission);
  const [step, setStep] = useState<'denial' | 'recorder'>();
  const endStep = (): void => setStep(undefined);

  async function openSource(source: Source): Promise<void> {
    if (source === 'gallery') {
      onPick(() => mediaPicker.pickFromGallery({ maxCount, dataSaver }));
    } else if (!(await camera.requestPermission())) {
      setStep('denial');
    } else if (source === 'photo') {
      onPick(() => mediaPicker.takePhoto());
    } else if (mediaPicker.canLimitRecording) {
      onPick(() => mediaPicker.recordVideo({ dataSaver }));
    } else {
      await videoRecorder.microphonePermission.request();
      setStep('recorder');
    }
  }

  return (
    <>
      <OptionSheet
        visible={visible}
        title="Add a photo or video"
        options={getOptions(camera.status === 'denied', maxCount)}
        onSelect={(source) => void openSource(source).catch(crashReporter.reportError)}
        onClose={onClose}
      />
      <PermissionSheet
        visible={step === 'denial'}
        icon="camera-outline"
        title={CAMERA_DENIED_TITLE}
        message="Turn it on in your phone’s settings to take photos. You can still add one from your gallery."

        onClose={endStep}
      />
      {step === 'recorder' && (
        <MediaOverlay label="Record a video">
          <VideoRecorder
            onRecord={(video) => {
              endStep();
              onPick(async () => [video]);
            }}
            onClose={endStep}
          />
        </MediaOverlay>
      )}
    </>
  );
}
