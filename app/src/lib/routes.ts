/** Every route and its parameters. A feature reaches another's screen only through these. */

import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type TabParams = {
  Photos: undefined;
  Campfires: undefined;
  Insight: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Welcome: undefined;
  SignUp: undefined;
  ResetPassword: undefined;
  NewPassword: undefined;
  FirstAiConsent: undefined;
  AiConsent: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Photo: { photoId: string };
  NeedsDate: undefined;
  DateRun: { photoId: string };
  Campfire: { campfireId: string };
  CampfireDetails: { campfireId: string };
  AddToCampfire: { photoId: string };
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> = StackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's hook for typed routes.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParams {}
  }
}
