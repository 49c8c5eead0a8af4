import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { useToast } from '@/contexts/ToastContext';
import { useOrganisation } from '@/hooks/organisation/useOrganisation';
import { useServices } from '@/hooks/useServices';

export function UnsentUrgentNotice(): ReactElement {
  const { dialer } = useServices();
  const { showToast } = useToast();
  const emergencyNumber = useOrganisation().data?.emergencyNumber;

  function callNumber(phoneNumber: string): void {
    dialer
      .dialNumber(phoneNumber)
      .catch(() =>
        showToast(`This device can’t make calls. Dial ${phoneNumber} from a phone.`, 'error'),
      );
  }

  return (
    <View style={styles.notice}>
      <Banner
        tone="error"
        icon="warning"
        title="Nobody has been told yet"
        message={`This urgent ticket is only on your phone. If it can’t wait, ${emergencyNumber ? 'call the emergency number' : 'tell a supervisor yourself'}.`}
      />
      {!!emergencyNumber && (
        <Button
          variant="danger"
          icon="call"
          label={`Call ${emergencyNumber}`}
          onPress={() => callNumber(emergencyNumber)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { gap: spacing.sm } });
