import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import {
  AiConsentScreen,
  FirstAiConsentScreen,
  NewPasswordScreen,
  ResetPasswordScreen,
  SignUpScreen,
  useProfileRefresh,
  useSession,
  WelcomeScreen,
} from '@/features/auth';
import {
  AddToCampfireScreen,
  CampfireDetailsScreen,
  CampfireScreen,
  HostedWarning,
} from '@/features/campfires';
import { DeleteAccountScreen } from '@/features/settings';
import { DateRunScreen, NeedsDateScreen, PhotoScreen } from '@/features/timeline';
import { useReducedMotion } from '@/lib/reduced-motion';
import type { RootStackParams } from '@/lib/routes';

import { HiddenWhenCovered } from './HiddenWhenCovered';
import { Tabs } from './Tabs';

const Stack = createStackNavigator<RootStackParams>();

const screenOptions: StackNavigationOptions = {
  headerShown: false,
  // A browser gives a detached list no size, and the list then mounts every row that it has.
  detachPreviousScreen: false,
  // Lists scroll inside the screen, not the browser's page.
  cardStyle: { flex: 1 },
};

export function RootStack(): ReactElement {
  const userId = useSession((session) => session.user?.id);
  const isNewUser = useSession((session) => session.isNewUser);
  const isStill = useReducedMotion();
  useProfileRefresh();
  return (
    <Stack.Navigator
      screenOptions={isStill ? { ...screenOptions, animation: 'none' } : screenOptions}
      screenLayout={({ children }) => <HiddenWhenCovered>{children}</HiddenWhenCovered>}
    >
      {!userId && (
        <Stack.Group>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
          <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
        </Stack.Group>
      )}
      {userId && isNewUser && (
        <Stack.Screen name="FirstAiConsent" component={FirstAiConsentScreen} />
      )}
      {userId && !isNewUser && (
        <Stack.Group navigationKey={userId}>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Photo" component={PhotoScreen} />
          <Stack.Screen name="NeedsDate" component={NeedsDateScreen} />
          <Stack.Screen name="DateRun" component={DateRunScreen} />
          <Stack.Screen name="Campfire" component={CampfireScreen} />
          <Stack.Screen name="CampfireDetails" component={CampfireDetailsScreen} />
          <Stack.Screen name="AddToCampfire" component={AddToCampfireScreen} />
          <Stack.Screen name="AiConsent" component={AiConsentScreen} />
          <Stack.Screen name="DeleteAccount">
            {(props) => <DeleteAccountScreen {...props} warning={<HostedWarning />} />}
          </Stack.Screen>
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
