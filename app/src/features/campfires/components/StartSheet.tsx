import type { Campfire } from '@family/core/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/Sheet';

import { ChoiceCard } from './ChoiceCard';
import { JoinForm } from './JoinForm';
import { LightForm } from './LightForm';

export type StartStep = 'start' | 'light' | 'join';

interface Props {
  step: StartStep;
  /** Null closes the sheet. */
  onStep: (step: StartStep | null) => void;
  onEntered: (campfire: Campfire) => void;
}

/** Light a campfire or join one: the choice, and then its form. */
export function StartSheet({ step, onStep, onEntered }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet visible title={t(`campfires.${step}`)} onClose={() => onStep(null)}>
      {step === 'start' && (
        <>
          <ChoiceCard
            icon="chatbubbles-outline"
            title={t('campfires.light')}
            hint={t('campfires.lightHint')}
            onPress={() => onStep('light')}
            testID="choose-light"
          />
          <ChoiceCard
            icon="key-outline"
            title={t('campfires.join')}
            hint={t('campfires.joinHint')}
            onPress={() => onStep('join')}
            testID="choose-join"
          />
        </>
      )}
      {step === 'light' && <LightForm onLit={onEntered} />}
      {step === 'join' && <JoinForm onJoined={onEntered} />}
    </Sheet>
  );
}
