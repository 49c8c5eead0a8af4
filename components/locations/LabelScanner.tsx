import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { MediaToolbar } from '@/components/attachments/MediaToolbar';
import { Banner } from '@/components/ui/Banner';
import { ErrorState } from '@/components/ui/ErrorState';
import { TorchButton } from '@/components/ui/TorchButton';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { parseReportLink } from '@/domain/locations/reportLink';
import { useServices } from '@/hooks/useServices';

interface LabelScannerProps {
  onScan: (locationName: string) => void;
  onClose: () => void;
}

export function LabelScanner({ onScan, onClose }: LabelScannerProps): ReactElement {
  const styles = useStyles();
  const { haptics, qrScanner } = useServices();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<'scanning' | 'foreignCode' | 'failed'>('scanning');
  const [isTorchOn, setIsTorchOn] = useState(false);
  // The camera reports further frames before this component unmounts.
  const hasScanned = useRef(false);

  function handleCode(text: string): void {
    const locationName = parseReportLink(text)?.location;
    if (!locationName) {
      setStatus('foreignCode');
    } else if (!hasScanned.current) {
      hasScanned.current = true;
      haptics.playEffect('success');
      onScan(locationName);
    }
  }

  return (
    <>
      <MediaToolbar
        title="Scan a label"
        onClose={onClose}
        action={<TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
      />
      {status === 'failed' ? (
        <ErrorState
          title="The camera didn’t start"
          message="Another app may be using it. You can also type the location."
          onRetry={() => setStatus('scanning')}
        />
      ) : (
        <View style={styles.viewfinder}>
          {isFocused && (
            <qrScanner.Viewfinder
              isTorchOn={isTorchOn}
              onScan={handleCode}
              onError={() => setStatus('failed')}
            />
          )}
          <View style={styles.frame} />
        </View>
      )}
      <View style={styles.notice}>
        {status === 'scanning' && (
          <Banner
            tone="info"
            icon="qr-code-outline"
            message="Point the camera at the location’s QR label."
          />
        )}
        {status === 'foreignCode' && (
          <Banner
            tone="warning"
            title="That isn’t a Snagline label"
            message="Try another, or type the location."
          />
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewfinder: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  frame: {
    width: 232,
    height: 232,
    borderRadius: radius.header,
    borderWidth: 3,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
  notice: { minHeight: 108, justifyContent: 'center', padding: spacing.gutter },
}));
