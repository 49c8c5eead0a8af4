import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ChangePasswordScreen } from '@/app/screens/ChangePasswordScreen';
import { FilteredTicketsScreen } from '@/app/screens/FilteredTicketsScreen';
import { ForgotPasswordScreen } from '@/app/screens/ForgotPasswordScreen';
import { LocationsScreen } from '@/app/screens/LocationsScreen';
import { OrganisationSettingsScreen } from '@/app/screens/OrganisationSettingsScreen';
import { OverviewScreen } from '@/app/screens/OverviewScreen';
import { PendingChangesScreen } from '@/app/screens/PendingChangesScreen';
import { QuickChatScreen } from '@/app/screens/QuickChatScreen';
import { TeamScreen } from '@/app/screens/TeamScreen';
import { TicketDetailScreen } from '@/app/screens/TicketDetailScreen';
import { TicketFormScreen } from '@/app/screens/TicketFormScreen';
import { WelcomeScreen } from '@/app/screens/WelcomeScreen';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { useSession } from '@/hooks/account/useSession';

import { ExternalNavigation } from './ExternalNavigation';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { useReportLinks } from './useReportLinks';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** A screen closes by itself when a sign-out or a role change removes its group. */
export function RootNavigator(): ReactElement {
  const { user } = useSession();
  const animation = useReducedMotion() ? 'fade' : 'default';
  useReportLinks(user !== null);

  // The key unmounts open sheets in the render that ends the session, before their hooks miss it.
  return (
    <OverlayHost key={user?.id}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {user ? (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="TicketForm"
              component={TicketFormScreen}
              getId={({ params }) => params?.rejectedTicketId ?? 'new'}
            />
            <Stack.Screen name="TicketDetail" component={TicketDetailScreen} />
            <Stack.Screen name="QuickChat" component={QuickChatScreen} />
            <Stack.Screen name="PendingChanges" component={PendingChangesScreen} />
            <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          </Stack.Group>
        ) : (
          <Stack.Group>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
          </Stack.Group>
        )}
        {user?.role === 'supervisor' && (
          <Stack.Group>
            <Stack.Screen name="Team" component={TeamScreen} />
            <Stack.Screen name="Locations" component={LocationsScreen} />
            <Stack.Screen name="OrganisationSettings" component={OrganisationSettingsScreen} />
            <Stack.Screen name="Overview" component={OverviewScreen} />
            <Stack.Screen name="FilteredTickets" component={FilteredTicketsScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
      {user && <ExternalNavigation />}
    </OverlayHost>
  );
}
