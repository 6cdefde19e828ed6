import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Headline } from '@/components/Headline';
import { LanguageSwitch } from '@/components/LanguageSwitch';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useSession } from '@/features/auth';
import { space } from '@/lib/tokens';

import { AiRow } from '../components/AiRow';
import { ExportRow } from '../components/ExportRow';
import { NameSheet } from '../components/NameSheet';
import { useSignOut } from '../hooks/useSignOut';

interface Props {
  /** Campfire drafts, which signing out would erase. */
  unsentEntryCount: number;
}

export function SettingsScreen({ unsentEntryCount }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useSession((session) => session.user);
  const [isNaming, setNaming] = useState(false);
  const signOut = useSignOut(unsentEntryCount);
  if (!user) return null;
  return (
    <Screen scroll>
      <View style={styles.top}>
        <Headline lead={t('settings.lead')} accent={t('settings.accent')} />
        <Text variant="small" tone="secondary">
          {user.email}
        </Text>
      </View>
      <View>
        <Row
          icon="person-outline"
          label={user.displayName}
          detail={t('settings.changeName')}
          onPress={() => setNaming(true)}
          testID="change-name"
        />
        <Row icon="language-outline" label={t('common.language')}>
          <LanguageSwitch />
        </Row>
        <AiRow isAllowed={user.aiConsent} />
        <ExportRow />
      </View>
      <View style={styles.section}>
        <Text variant="label" tone="secondary" role="heading">
          {t('settings.account')}
        </Text>
        <Row
          icon="log-out-outline"
          label={t('settings.signOut')}
          onPress={() => void signOut()}
          testID="sign-out"
        />
        <Row
          icon="trash-outline"
          tone="danger"
          label={t('settings.deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
          testID="delete-account"
        />
      </View>
      {isNaming && <NameSheet current={user.displayName} onClose={() => setNaming(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.xs },
  section: { marginTop: space.gutter },
});
