/** The date control: type a date or tap one, and read in words what was understood. */

import { dateParts, dateProblem, partialDate, readTypedDate, type PartialDate } from '@family/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useErrorText } from '@/lib/error-text';
import { useFormat } from '@/lib/format';
import { today } from '@/lib/today';

import { DateSteps } from './DateSteps';

interface Props {
  title: string;
  /** Stands above the control. */
  warning?: string;
  initial: PartialDate | null;
  /** Done keeps the date at once, so it refuses here what Save would refuse later. */
  commits?: boolean;
  onDone: (date: PartialDate) => void;
  onClear?: () => void;
  onClose: () => void;
}

/** 1850 to about 2040, as the Bangla calendar counts. */
const BANGLA_YEARS = { from: 1257, to: 1447 };

function isBanglaYear(value: PartialDate): boolean {
  const { year } = dateParts(value);
  return year >= BANGLA_YEARS.from && year <= BANGLA_YEARS.to;
}

/** Judged by its own day, so that a future date still counts. */
const isOnCalendar = (value: PartialDate): boolean => dateProblem(value, value.date) === null;

export function DateSheet(props: Props): ReactElement {
  const { title, warning, initial, commits, onDone, onClear, onClose } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const [text, setText] = useState('');
  const [tapped, setTapped] = useState(initial);
  const [refusal, setRefusal] = useState<string | null>(null);

  const isTyped = text.trim() !== '';
  const readings = isTyped ? readTypedDate(text) : tapped ? [tapped] : [];
  const value = readings.length === 1 ? readings[0] : undefined;

  function tap(date: PartialDate): void {
    Keyboard.dismiss();
    setText('');
    setRefusal(null);
    setTapped(date);
  }

  function finish(): void {
    if (!value) return;
    const problem = commits && dateProblem(value, today());
    if (problem) return setRefusal(errorText(problem));
    onDone(value);
    onClose();
  }

  function hint(): string | undefined {
    if (value) return isBanglaYear(value) ? t('dating.banglaCalendar') : undefined;
    if (!isTyped) return t('dating.enough');
    return t(readings.length > 1 ? 'dating.ambiguous' : 'dating.unreadable');
  }

  const footer = (
    <>
      <Text
        variant={value ? 'title' : 'small'}
        tone={value ? 'primary' : 'secondary'}
        centered
        aria-live="polite"
        testID="date-understood"
      >
        {value ? format.date(value) : hint()}
      </Text>
      <ErrorText>{refusal}</ErrorText>
      <Button label={t('common.done')} disabled={!value} onPress={finish} testID="date-done" />
    </>
  );

  return (
    <Sheet visible title={title} onClose={onClose} footer={footer} testID="date-control">
      {!!warning && (
        <Text variant="small" tone="danger">
          {warning}
        </Text>
      )}
      <TextField
        label={t('dating.type')}
        placeholder={t('dating.typeExample')}
        hint={value && hint()}
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          setRefusal(null);
        }}
        onSubmitEditing={finish}
        maxFontSizeMultiplier={1.5}
        autoCorrect={false}
        returnKeyType="done"
        testID="date-text"
      />
      {readings.length > 1 ? (
        readings.map((reading) => (
          <Button
            key={reading.date}
            kind="secondary"
            label={format.date(reading)}
            onPress={() => tap(reading)}
          />
        ))
      ) : (
        <DateSteps
          value={value && isOnCalendar(value) ? dateParts(value) : null}
          onChange={(parts) => tap(partialDate(parts))}
        />
      )}
      {onClear && (
        <Button
          compact
          kind="quiet"
          label={t('dating.clear')}
          testID="date-clear"
          onPress={() => {
            onClear();
            onClose();
          }}
        />
      )}
    </Sheet>
  );
}
