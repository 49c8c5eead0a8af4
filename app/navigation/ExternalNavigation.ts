import { StackActions, useNavigation, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { PICKER_TARGET_STORAGE_KEY, type PickerTarget } from '@/domain/attachments/pickerTarget';
import { usePush } from '@/hooks/notifications/usePush';
import { useDraftStorage } from '@/hooks/tickets/useDraftStorage';
import { useServices } from '@/hooks/useServices';

import type { RootStackParamList } from './routes';

/**
 * Opens the ticket of a tapped push, and after a restart, the screen that was waiting for the
 * camera. It must be a later sibling of the root navigator, whose mount effect overwrites an
 * earlier navigation.
 */
export function ExternalNavigation(): null {
  const navigation = useNavigation<NavigationContainerRef<RootStackParamList>>();
  const draftStorage = useDraftStorage();
  const { crashReporter } = useServices();

  // `navigate` with a `getId` would move a covered route to the top of the stack, after which
  // react-native-screens stops delivering touches.
  usePush((ticketId) => {
    const topParams = navigation.getCurrentRoute()?.params ?? {};
    const isOnTop = 'ticketId' in topParams && topParams.ticketId === ticketId;
    if (!isOnTop) {
      Keyboard.dismiss();
      navigation.dispatch(StackActions.push('TicketDetail', { ticketId }));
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

  return null;
}
