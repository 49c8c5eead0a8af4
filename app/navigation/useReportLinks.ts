import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Linking } from 'react-native';

import { parseReportLink, type ReportLink } from '@/domain/locations/reportLink';

/** Opens the ticket form for a report link, deferring it until sign-in while signed out. */
export function useReportLinks(isSignedIn: boolean): void {
  const navigation = useNavigation();
  const pendingLink = useRef<ReportLink>(undefined);

  const openPendingLink = useEffectEvent(() => {
    if (isSignedIn && pendingLink.current) {
      navigation.navigate('TicketForm', pendingLink.current, { pop: true });
      pendingLink.current = undefined;
    }
  });

  useEffect(() => {
    function handleUrl(url: string | null): void {
      pendingLink.current = parseReportLink(url ?? '') ?? pendingLink.current;
      openPendingLink();
    }
    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);

  useEffect(() => openPendingLink(), [isSignedIn]);
}
