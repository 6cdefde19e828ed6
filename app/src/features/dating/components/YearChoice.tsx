/** A decade, then one of its years. */

import { limits } from '@family/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useFormat } from '@/lib/format';
import { today } from '@/lib/today';

import { ChoiceGrid, range, WORD_WIDTH } from './ChoiceGrid';

interface Props {
  selected?: number;
  /** Opens on this year's decade. */
  near?: number;
  onChoose: (year: number) => void;
}

/** Five to a row on a phone. */
const YEAR_WIDTH = 48;

const decadeOf = (year?: number): number | undefined => year && year - (year % 10);

export function YearChoice({ selected, near, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [decade, setDecade] = useState(decadeOf(near));
  const thisYear = Number(today().slice(0, 4));

  if (decade === undefined) {
    return (
      <ChoiceGrid
        name="decade"
        label={t('dating.decades')}
        labelWidth={WORD_WIDTH}
        values={range(limits.earliestYear, thisYear, 10).reverse()}
        selected={decadeOf(selected)}
        labelOf={(year) => t('dating.decade', { year: format.year(year) })}
        onChoose={setDecade}
      />
    );
  }
  return (
    <>
      <ChoiceGrid
        name="year"
        label={t('dating.step.year')}
        labelWidth={YEAR_WIDTH}
        values={range(decade, Math.min(decade + 9, thisYear))}
        selected={selected}
        labelOf={format.year}
        onChoose={onChoose}
      />
      <Button
        compact
        kind="quiet"
        icon="chevron-back"
        label={t('dating.decades')}
        onPress={() => setDecade(undefined)}
      />
    </>
  );
}
