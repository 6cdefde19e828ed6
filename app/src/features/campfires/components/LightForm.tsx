import { subjectTypes, type SubjectType } from '@family/core';
import type { Campfire } from '@family/core/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { space } from '@/lib/tokens';

import { campfiresApi } from '../api/campfires-api';
import { ChoiceCard } from './ChoiceCard';
import { subjectIcons } from './subject-icons';
import { TitleForm } from './TitleForm';

export function LightForm({ onLit }: { onLit: (campfire: Campfire) => void }): ReactElement {
  const { t } = useTranslation();
  const [subjectType, setSubjectType] = useState<SubjectType>('person');
  return (
    <TitleForm
      action={t('campfires.light')}
      send={(title) => campfiresApi.light({ title, subjectType }).then(onLit)}
    >
      <Text variant="label" tone="secondary">
        {t('campfires.subject')}
      </Text>
      <View role="radiogroup" aria-label={t('campfires.subject')} style={{ gap: space.sm }}>
        {subjectTypes.map((type) => (
          <ChoiceCard
            key={type}
            icon={subjectIcons[type]}
            title={t(`campfires.subjects.${type}`)}
            selected={type === subjectType}
            onPress={() => setSubjectType(type)}
          />
        ))}
      </View>
    </TitleForm>
  );
}
