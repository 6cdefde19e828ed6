import { limits } from '@family/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorText } from '@/components/ErrorText';
import { Text } from '@/components/Text';
import { useSession } from '@/features/auth';
import { useLibrary } from '@/features/library';
import { useErrorText } from '@/lib/error-text';
import { useFormat } from '@/lib/format';

import { useGenerate } from '../api/reflections-queries';

interface Props {
  remaining: number | undefined;
  /** No reflection stands above it. */
  isAlone: boolean;
}

/** The Generate button, or what has to happen before it can be used. */
export function GeneratePanel({ remaining, isAlone }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const navigation = useNavigation();
  const hasConsent = useSession((session) => session.user?.aiConsent);
  const hasNoPhotos = useLibrary((library) => library.hasSynced && library.photos.length === 0);
  const { mutate, reset, isPending, error } = useGenerate();
  // A failure from before consent changed no longer applies.
  useEffect(() => reset(), [reset, hasConsent]);

  if (!hasConsent) {
    return (
      <EmptyState
        icon="sparkles-outline"
        title={t('insight.consentTitle')}
        body={t('insight.consentBody')}
      >
        <Button
          compact
          label={t('insight.consentAction')}
          testID="insight-allow"
          onPress={() => navigation.navigate('AiConsent')}
        />
      </EmptyState>
    );
  }
  if (hasNoPhotos) {
    return (
      <EmptyState icon="images-outline" title={t('errors.no_photos')}>
        <Button
          compact
          label={t('insight.goToPhotos')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Photos' })}
        />
      </EmptyState>
    );
  }
  const controls = (
    <>
      <Button
        testID="generate"
        label={t(remaining === 0 ? 'insight.comeBack' : 'insight.generate')}
        disabled={remaining === 0}
        busy={isPending}
        onPress={() => mutate()}
      />
      {remaining !== undefined && (
        <Text variant="small" tone="secondary" centered aria-live="polite">
          {t('insight.remaining', {
            left: format.count(remaining),
            limit: format.count(limits.reflectionsPerDay),
          })}
        </Text>
      )}
      <ErrorText>{error && remaining !== 0 ? errorText(error) : null}</ErrorText>
    </>
  );
  if (!isAlone) return controls;
  return (
    <EmptyState icon="sparkles-outline" title={t('insight.today')} body={t('insight.intro')}>
      {controls}
    </EmptyState>
  );
}
