import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { PICKER_TARGET_STORAGE_KEY, type PickerTarget } from '@/domain/attachments/pickerTarget';
import { usePush } from '@/hooks/notifications/usePush';
import { useDraftStorage } from '@/hooks/tickets/useDraftStorage';
import { useServices } from '@/hooks/useServices';

/**
 * Opens the ticket of a tapped push, and after a restart, the screen that was waiting for the
 * camera. Call it once, in the first signed-in screen.
 */
export function useExternalNavigation(): void {
  const navigation = useNavigation();
  const draftStorage = useDraftStorage();
  const { crashReporter } = useServices();

  usePush((ticketId) => navigation.navigate('TicketDetail', { ticketId }));

  useEffect(() => {
    async function openPickerTarget(): Promise<void> {
      const target = await draftStorage.read<PickerTarget>(PICKER_TARGET_STORAGE_KEY);
      if (!target || target.isReopened) {
        return;
      }
      await draftStorage.write(PICKER_TARGET_STORAGE_KEY, { ...target, isReopened: true });
      if (target.screen === 'detail') {
        navigation.navigate('TicketDetail', { ticketId: target.ticketId });
      } else {
        navigation.navigate('TicketForm', { rejectedTicketId: target.ticketId });
      }
    }
    openPickerTarget().catch(crashReporter.reportError);
  }, [crashReporter, draftStorage, navigation]);
}
