import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmHost, withdrawQuestion } from '@/components/confirm';
import { loadIcons } from '@/components/Icon';
import { NoticeHost } from '@/components/notify';
import { OfflineBanner } from '@/components/OfflineBanner';
import { restoreLanguage, useLanguage } from '@/lib/i18n';
import { queryClient } from '@/lib/query-client';
import { color } from '@/lib/tokens';
import { registerFonts } from '@/platform/font-files';
import { KeyboardProvider } from '@/platform/keyboard';

import { followAccount } from './account-lifecycle';
import { linking } from './linking';
import { RootStack } from './RootStack';
import { useFetchAhead } from './useFetchAhead';

const isBrowser = Platform.OS === 'web';
const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: color.page } };

void SplashScreen.preventAutoHideAsync();

/** Reads only the device. A browser draws at once, and swaps its fonts in as they arrive. */
async function launch(): Promise<void> {
  const icons = loadIcons().catch(console.warn);
  await Promise.allSettled([
    restoreLanguage(),
    followAccount(),
    registerFonts(),
    isBrowser || icons,
  ]);
}

export function App(): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isLaunched, setLaunched] = useState(false);

  useFetchAhead();
  useEffect(() => void launch().then(() => setLaunched(true)), []);
  useEffect(() => {
    if (isBrowser) document.documentElement.lang = language;
  }, [language]);

  if (!isLaunched) return null;
  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="dark" />
          <OfflineBanner>
            <NavigationContainer
              theme={theme}
              linking={linking}
              documentTitle={{ formatter: () => t('common.appName') }}
              onReady={SplashScreen.hide}
              onStateChange={withdrawQuestion}
            >
              <RootStack />
            </NavigationContainer>
          </OfflineBanner>
          <ConfirmHost />
          <NoticeHost />
        </QueryClientProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
