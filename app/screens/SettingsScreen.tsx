import { useScrollToTop } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AccountSection } from '@/components/settings/AccountSection';
import { NotificationSection } from '@/components/settings/NotificationSection';
import { OrganisationSection } from '@/components/settings/OrganisationSection';
import { PhoneSection } from '@/components/settings/PhoneSection';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { AppText } from '@/components/ui/AppText';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { spacing } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useBottomPadding } from '@/hooks/ui/useBottomPadding';

export function SettingsScreen(): ReactElement {
  const { role } = useCurrentUser();
  const paddingBottom = useBottomPadding();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollView ref={scrollRef} contentContainerStyle={[styles.content, { paddingBottom }]}>
        <OfflineBanner message="Changing your account or notifications needs a connection." />
        <ProfileCard />
        <NotificationSection />
        <PhoneSection />
        {role === 'supervisor' && <OrganisationSection />}
        <AccountSection />
        <AppText variant="caption" color="textSecondary" align="center">
          Snagline {Constants.expoConfig?.version}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, padding: spacing.gutter } });
