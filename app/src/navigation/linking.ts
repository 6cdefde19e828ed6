/** Each screen's address in a browser, which gives Back, Forward and reload their meaning. */

import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';

import type { RootStackParams } from '@/lib/routes';

import { withScreensBehind } from './screens-behind';

export const linking: LinkingOptions<RootStackParams> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getStateFromPath: (path, config) => withScreensBehind(getStateFromPath(path, config)),
  config: {
    path: 'app',
    // A screen opened by its address still has the tabs to go back to.
    initialRouteName: 'Tabs',
    screens: {
      Welcome: 'welcome',
      SignUp: 'sign-up',
      ResetPassword: 'reset-password',
      NewPassword: 'new-password',
      FirstAiConsent: 'start',
      Tabs: {
        screens: {
          Photos: 'photos',
          Campfires: 'campfires',
          Insight: 'insight',
          Settings: 'settings',
        },
      },
      Photo: 'photos/:photoId',
      NeedsDate: 'needs-a-date',
      DateRun: 'needs-a-date/:photoId',
      Campfire: 'campfires/:campfireId',
      CampfireDetails: 'campfires/:campfireId/details',
      AddToCampfire: 'photos/:photoId/add-to-campfire',
      AiConsent: 'ai-consent',
      DeleteAccount: 'delete-account',
    },
  },
};
