import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { Headline } from '@/components/Headline';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useErrorText } from '@/lib/error-text';
import { today } from '@/lib/today';

import { useReflections } from '../api/reflections-queries';
import { GeneratePanel } from '../components/GeneratePanel';
import { ReflectionCard } from '../components/ReflectionCard';

export function InsightScreen(): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { data, error, refetch } = useReflections(useIsFocused());
  const reflections = data?.reflections ?? [];
  // A list kept from an earlier day says nothing of today's count.
  const current = data && data.localDate >= today() ? data : undefined;
  const todays = reflections[0]?.localDate === current?.localDate ? reflections[0] : undefined;
  const earlier = todays ? reflections.slice(1) : reflections;

  return (
    <Screen scroll testID="insight">
      <Headline lead={t('insight.lead')} accent={t('insight.accent')} />
      {todays && <ReflectionCard reflection={todays} isToday />}
      <GeneratePanel remaining={current?.remaining} isAlone={!todays} />
      {error && !data && (
        <>
          <ErrorText>{errorText(error)}</ErrorText>
          <Button kind="secondary" label={t('common.retry')} onPress={() => void refetch()} />
        </>
      )}
      {earlier.length > 0 && (
        <Text variant="heading" role="heading" testID="earlier-reflections">
          {t('insight.history')}
        </Text>
      )}
      {earlier.map((reflection) => (
        <ReflectionCard key={reflection.id} reflection={reflection} />
      ))}
    </Screen>
  );
}
