import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { PICKER_TARGET_STORAGE_KEY, type PickerTarget } from '@/domain/attachments/pickerTarget';
import { usePush } from '@/hooks/notifications/usePush';
import { useDraftStorage } from '@/hooks/tickets/useDraftStorage';
import { useServices } from '@/hooks/useServices';

import type { RootStackParamList } from './routes';

/**
 * Opens the ticket of a tapped push, and after a restart, the screen that was waiting for the
 * camera. Call it once, in the first signed-in screen.
 */
export function useExternalNavigation(): void {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const draftStorage = useDraftStorage();
  const { crashReporter } = useServices();

  // `navigate` with a `getId` would move a covered route to the top of the stack, after which
  // react-native-screens stops delivering touches.
  usePush((ticketId) => {
    const topParams = navigation.getState().routes.at(-1)?.params ?? {};
    const isOnTop = 'ticketId' in topParams && topParams.ticketId === ticketId;
    if (!isOnTop) {
      Keyboard.dismiss();
      navigation.push('TicketDetail', { ticketId });
    }
  });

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
