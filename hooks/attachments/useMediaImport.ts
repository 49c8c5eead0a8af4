import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { LocalMedia, PickedMedia } from '@/domain/attachments/media';
import { PICKER_TARGET_STORAGE_KEY, type PickerTarget } from '@/domain/attachments/pickerTarget';
import { usePreferences } from '@/hooks/account/usePreferences';
import { useDraftStorage } from '@/hooks/tickets/useDraftStorage';
import { useServices } from '@/hooks/useServices';
import { importMedia } from '@/services/media/importMedia';

export type PickMedia = () => Promise<PickedMedia[]>;

interface MediaImportOptions {
  target: PickerTarget;
  maxCount: number;
  onImport: (media: LocalMedia[]) => void | Promise<void>;
}

interface MediaImportState {
  isImporting: boolean;
  /** Why the last selection, or part of it, was not added. */
  errorMessages: string[];
  openPicker: (pickMedia: PickMedia) => void;
}

/** Stores what the user picks, including a result that the previous process did not receive. */
export function useMediaImport({
  target,
  maxCount,
  onImport,
}: MediaImportOptions): MediaImportState {
  const services = useServices();
  const draftStorage = useDraftStorage();
  const { dataSaver } = usePreferences().preferences;
  const [isImporting, setIsImporting] = useState(false);
  const [errorMessages, setErrorMessages] = useState<string[]>([]);

  // The user can remove an attachment during an import, which replaces `onImport`.
  const onImportRef = useRef(onImport);
  useEffect(() => {
    onImportRef.current = onImport;
  });

  async function runImport(pickMedia: PickMedia): Promise<string[]> {
    try {
      const result = await importMedia(services, await pickMedia(), { maxCount, dataSaver });
      if (result.media.length > 0) {
        await onImportRef.current(result.media);
      }
      return result.errorMessages;
    } finally {
      await draftStorage.remove(PICKER_TARGET_STORAGE_KEY);
      services.mediaPicker.deleteResults();
    }
  }

  function startImport(pickMedia: PickMedia): void {
    setIsImporting(true);
    setErrorMessages([]);
    runImport(pickMedia)
      .then(setErrorMessages)
      .catch((error: unknown) => {
        services.crashReporter.reportError(error);
        setErrorMessages(['That photo or video couldn’t be added. Please try again.']);
      })
      .finally(() => setIsImporting(false));
  }

  function openPicker(pickMedia: PickMedia): void {
    startImport(() => draftStorage.write(PICKER_TARGET_STORAGE_KEY, target).then(pickMedia));
  }

  const importPendingResult = useEffectEvent(async (storedTarget: PickerTarget | undefined) => {
    if (storedTarget?.screen === target.screen && storedTarget.ticketId === target.ticketId) {
      // Removed first, so that a photo whose import crashes the app is tried only once.
      await draftStorage.remove(PICKER_TARGET_STORAGE_KEY);
      startImport(() => services.mediaPicker.takePendingResult());
    }
  });
  useEffect(() => {
    draftStorage
      .read<PickerTarget>(PICKER_TARGET_STORAGE_KEY)
      .then((storedTarget) => importPendingResult(storedTarget))
      .catch(services.crashReporter.reportError);
  }, [draftStorage, services]);

  return { isImporting, errorMessages, openPicker };
}
