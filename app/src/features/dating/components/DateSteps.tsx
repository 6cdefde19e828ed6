/** Decade, year, month, day: each tap narrows the date, and any step after the decade is enough. */

import { daysInMonth, type DateParts } from '@family/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { useFormat } from '@/lib/format';
import { useLanguage } from '@/lib/i18n';
import { space } from '@/lib/tokens';
import { Calendar, calendarReaches } from '@/platform/calendar';

import { ChoiceGrid, range, WORD_WIDTH } from './ChoiceGrid';
import { YearChoice } from './YearChoice';

interface Props {
  value: DateParts | null;
  onChange: (value: DateParts) => void;
}

const steps = ['year', 'month', 'day'] as const;
type Step = (typeof steps)[number];

/** The tallest step's height, so that the sheet does not jump under a finger. */
const STEP_HEIGHT = 296;
const DAY_WIDTH = 22;

function MonthStep({ value, onChange }: Props & { value: DateParts }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { year, month } = value;
  return (
    <>
      <ChoiceGrid
        name="month"
        label={t('dating.step.month')}
        labelWidth={WORD_WIDTH}
        values={range(1, 12)}
        selected={month}
        labelOf={format.monthName}
        onChoose={(chosen) => onChange(chosen === month ? value : { year, month: chosen })}
      />
      {month !== undefined && (
        <Button
          compact
          kind="quiet"
          label={t('dating.unknownMonth')}
          onPress={() => onChange({ year })}
        />
      )}
    </>
  );
}

function DayStep({ value, onChange }: Props & { value: DateParts }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const [isCalendarOpen, setCalendarOpen] = useState(false);
  const { year, month = 1, day } = value;

  if (isCalendarOpen && calendarReaches(year)) {
    return (
      <Calendar
        value={value}
        language={language}
        onPick={onChange}
        onClose={() => setCalendarOpen(false)}
      />
    );
  }
  return (
    <>
      <ChoiceGrid
        name="day"
        label={t('dating.step.day')}
        labelWidth={DAY_WIDTH}
        values={range(1, daysInMonth(year, month))}
        selected={day}
        labelOf={format.count}
        onChoose={(chosen) => onChange({ year, month, day: chosen })}
      />
      {day !== undefined && (
        <Button
          compact
          kind="quiet"
          label={t('dating.unknownDay')}
          onPress={() => onChange({ year, month })}
        />
      )}
      {calendarReaches(year) && (
        <Button
          compact
          kind="quiet"
          icon="calendar-outline"
          label={t('dating.calendar')}
          onPress={() => setCalendarOpen(true)}
        />
      )}
    </>
  );
}

export function DateSteps({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [wanted, setWanted] = useState<Step>('year');
  const isReachable = { year: true, month: !!value, day: value?.month !== undefined };
  const step = isReachable[wanted] ? wanted : value ? 'month' : 'year';
  const thenAsk = (next: Step) => (parts: DateParts) => {
    onChange(parts);
    setWanted(next);
  };

  return (
    <>
      <View role="radiogroup" aria-label={t('dating.dateTaken')} style={styles.tabs}>
        {steps.map((name) => (
          <Chip
            key={name}
            label={t(`dating.step.${name}`)}
            selected={name === step}
            disabled={!isReachable[name]}
            onPress={() => setWanted(name)}
            testID={`step-${name}`}
          />
        ))}
      </View>
      <View style={styles.step}>
        {step === 'year' && (
          <YearChoice
            selected={value?.year}
            onChoose={(year) => thenAsk('month')(year === value?.year ? value : { year })}
          />
        )}
        {step === 'month' && value && <MonthStep value={value} onChange={thenAsk('day')} />}
        {step === 'day' && value && <DayStep value={value} onChange={onChange} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  step: { minHeight: STEP_HEIGHT, gap: space.xs },
});
