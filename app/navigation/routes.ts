import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { TicketFilters } from '@/domain/tickets/ticketFilters';
import type { TicketInput } from '@/types/models';

export type TicketPrefill = Partial<
  Pick<TicketInput, 'title' | 'description' | 'category' | 'priority' | 'location' | 'source'>
>;

export type TabParamList = {
  Tickets: undefined;
  Notifications: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Welcome: { email: string } | undefined;
  ForgotPassword: { email: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  TicketForm: { prefill?: TicketPrefill; location?: string; rejectedTicketId?: string } | undefined;
  TicketDetail: { ticketId: string };
  FilteredTickets: { title: string; filters: TicketFilters };
  QuickChat: undefined;
  PendingChanges: undefined;
  Team: undefined;
  Overview: undefined;
  Locations: undefined;
  OrganisationSettings: undefined;
  ChangePassword: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;

declare global {
  // Declaration merging is how React Navigation types `useNavigation()`.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
