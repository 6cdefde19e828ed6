import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';

import { notify } from '@/components/notify';
import { useProfileEdit } from '@/features/auth';
import { useErrorText } from '@/lib/error-text';
import { color } from '@/lib/tokens';

import { Row } from './Row';

// A browser's switch has its own name for the thumb's colour when on.
const thumb = { thumbColor: color.page, activeThumbColor: color.page };

/** Turning it on goes through the explanation. Turning it off is one tap. */
export function AiRow({ isAllowed }: { isAllowed: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const errorText = useErrorText();
  const edit = useProfileEdit();

  function change(aiConsent: boolean): void {
    if (aiConsent) return navigation.navigate('AiConsent');
    edit.mutate(
      { aiConsent },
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
    >
      <Switch
        aria-label={t('settings.ai')}
        value={isAllowed}
        onValueChange={change}
        disabled={edit.isPending}
        trackColor={{ true: color.ink, false: color.secondaryOnDark }}
        {...thumb}
        testID="ai-toggle"
      />
    </Row>
  );
}
