import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { notify } from '@/components/notify';
import { Row } from '@/components/Row';
import { useProfileEdit } from '@/features/auth';
import { useErrorText } from '@/lib/error-text';

import { Toggle } from './Toggle';

/** Turning it on goes through the explanation. Turning it off is one tap. */
export function AiRow({ isAllowed }: { isAllowed: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const errorText = useErrorText();
  const edit = useProfileEdit();

  function toggle(): void {
    if (!isAllowed) return navigation.navigate('AiConsent');
    edit.mutate(
      { aiConsent: false },
      {
        onError: (error) =>
          notify({ kind: 'error', title: t('settings.aiStillOn'), detail: errorText(error) }),
      },
    );
  }

  return (
    <Row
      icon="sparkles-outline"
      label={t('settings.ai')}
      detail={t(isAllowed ? 'settings.aiOn' : 'settings.aiOff')}
      role="switch"
      aria-checked={isAllowed}
      onPress={toggle}
      testID="ai-toggle"
    >
      <Toggle isOn={isAllowed} />
    </Row>
  );
}
