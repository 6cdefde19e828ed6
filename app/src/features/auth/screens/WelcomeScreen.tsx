import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { Headline } from '@/components/Headline';
import { LanguageSwitch } from '@/components/LanguageSwitch';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/lib/routes';
import { useTextScale } from '@/lib/text-scale';
import { space } from '@/lib/tokens';

import { GoogleButton } from '../components/GoogleButton';
import { Prints } from '../components/Prints';
import { SignInForm } from '../components/SignInForm';
import { useSession } from '../store/session';

const openingLines = {
  expired: 'auth.expired',
  deleted: 'errors.account_deleted',
  signedOut: 'auth.tagline',
} as const;

/** A shorter screen needs its height for the form. */
const ROOM_FOR_PRINTS = 700;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const height = useWindowDimensions().height / useTextScale();
  const ending = useSession((session) => session.ending);
  // Autofill would fill a covered form in place of the one in front.
  const isInFront = useIsFocused();
  return (
    <Screen dark scroll testID="welcome">
      <View style={styles.top}>
        <Text variant="label" style={styles.wordmark}>
          {t('common.appName')}
        </Text>
        <LanguageSwitch />
      </View>
      {height >= ROOM_FOR_PRINTS && <Prints />}
      <View style={styles.words}>
        <Headline variant="display" lead={t('auth.welcomeLead')} accent={t('auth.welcomeAccent')} />
        <Text tone="secondary">{t(openingLines[ending ?? 'signedOut'])}</Text>
      </View>
      {isInFront && <SignInForm />}
      <GoogleButton />
      <View style={styles.links}>
        <Button
          label={t('auth.createAccount')}
          kind="quiet"
          compact
          onPress={() => navigation.navigate('SignUp')}
          testID="show-sign-up"
        />
        <Button
          label={t('auth.forgot')}
          kind="quiet"
          compact
          onPress={() => navigation.navigate('ResetPassword')}
          testID="forgot-password"
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  wordmark: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  words: { marginTop: 'auto', gap: space.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    marginHorizontal: -space.lg,
    marginVertical: -space.sm,
  },
});
