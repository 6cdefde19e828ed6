import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { Header } from '@/components/Header';
import { Headline } from '@/components/Headline';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useErrorText } from '@/lib/error-text';
import type { ScreenProps } from '@/lib/routes';
import { color, size, space } from '@/lib/tokens';

import { useProfileEdit } from '../hooks/useProfile';
import { finishFirstRun, useSession } from '../store/session';

const facts = [
  { icon: 'image-outline', text: 'consent.photoSent' },
  { icon: 'lock-closed-outline', text: 'consent.storiesStay' },
  { icon: 'alert-circle-outline', text: 'consent.mayBeWrong' },
] as const;

function Question({
  onAnswered,
  onBack,
}: {
  onAnswered: () => void;
  onBack?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const isAllowed = useSession((session) => session.user?.aiConsent);
  const edit = useProfileEdit();

  function answer(aiConsent: boolean): void {
    if (aiConsent === isAllowed) onAnswered();
    else edit.mutate({ aiConsent }, { onSuccess: onAnswered });
  }

  const answers = (
    <>
      <ErrorText>{edit.error && errorText(edit.error)}</ErrorText>
      <View style={styles.answers}>
        <Button
          label={t('consent.notNow')}
          kind="secondary"
          onPress={() => answer(false)}
          disabled={edit.isPending}
          style={styles.answer}
          testID="consent-not-now"
        />
        <Button
          label={t('consent.allow')}
          kind="secondary"
          onPress={() => answer(true)}
          busy={edit.isPending}
          style={styles.answer}
          testID="consent-allow"
        />
      </View>
    </>
  );

  return (
    <Screen dark scroll header={onBack && <Header onBack={onBack} />} footer={answers}>
      <View style={styles.explanation}>
        <Icon name="sparkles-outline" size={34} />
        <Headline variant="display" lead={t('consent.lead')} accent={t('consent.accent')} />
        <Text tone="secondary">{t('consent.intro')}</Text>
        <View>
          {facts.map(({ icon, text }) => (
            <View key={text} style={styles.fact}>
              <Icon name={icon} />
              <Text style={styles.factText}>{t(text)}</Text>
            </View>
          ))}
        </View>
      </View>
      <Text variant="caption" tone="secondary" centered>
        {t('consent.undo')}
      </Text>
    </Screen>
  );
}

export function FirstAiConsentScreen(): ReactElement {
  return <Question onAnswered={() => void finishFirstRun()} />;
}

export function AiConsentScreen({ navigation }: ScreenProps<'AiConsent'>): ReactElement {
  return (
    <Question
      onAnswered={() => navigation.popTo('Tabs', { screen: 'Photos' })}
      onBack={navigation.goBack}
    />
  );
}

const styles = StyleSheet.create({
  explanation: { flexGrow: 1, justifyContent: 'center', gap: space.lg },
  fact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingVertical: space.lg,
    borderTopWidth: size.hairline,
    borderTopColor: color.hairlineOnDark,
  },
  factText: { flex: 1 },
  answers: { flexDirection: 'row', gap: space.md },
  answer: { flex: 1 },
});
