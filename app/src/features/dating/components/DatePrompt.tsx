/** Asks one photo's date during a run: one-tap suggestions and years, the control, and Skip. */

import { dateParts, partialDate, type PartialDate } from '@family/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Pinned } from '@/components/Pinned';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { LibraryPhoto } from '@/features/library';
import { useFormat } from '@/lib/format';
import { today } from '@/lib/today';
import { color, radius, size, space } from '@/lib/tokens';

import { suggestDates } from '../suggestions';
import { DateSheet } from './DateSheet';
import { YearChoice } from './YearChoice';

interface Props {
  photo: LibraryPhoto;
  /** The date last given in this run. */
  previous: PartialDate | null;
  onDate: (date: PartialDate) => void;
  onSkip: () => void;
}

export function DatePrompt({ photo, previous, onDate, onSkip }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isChoosing, setChoosing] = useState(false);
  const { fileDate } = photo;
  const offers = [
    ...suggestDates(photo, previous, today()).map(({ reason, date }) => ({
      name: reason,
      why: t(`dating.suggestion.${reason}`),
      date,
    })),
    ...(fileDate ? [fileDate] : []).map(({ source, date, precision }) => ({
      name: 'guess',
      why: t(`dating.origin.${source}`),
      date: { date, precision },
    })),
  ];

  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={styles.prompt}>
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.3}>
          {t('dating.when')}
        </Text>
        {offers.map(({ name, why, date }) => (
          <Touchable
            key={name + date.date}
            onPress={() => onDate(date)}
            style={styles.offer}
            testID={`suggestion-${name}`}
          >
            <Text variant="strong">{format.date(date)}</Text>
            <Text variant="small" tone="secondary">
              {why}
            </Text>
          </Touchable>
        ))}
        {/* Most prints get only a year, and the control would cover the picture. */}
        {!isChoosing && (
          <YearChoice
            near={previous ? dateParts(previous).year : undefined}
            onChoose={(year) => onDate(partialDate({ year }))}
          />
        )}
      </ScrollView>
      <Pinned style={styles.actions}>
        <Button kind="secondary" label={t('dating.skip')} onPress={onSkip} testID="skip-photo" />
        <Button
          label={t('dating.choose')}
          onPress={() => setChoosing(true)}
          style={styles.choose}
          testID="choose-date"
        />
      </Pinned>
      {isChoosing && (
        <DateSheet
          commits
          title={t('dating.when')}
          initial={null}
          onDone={onDate}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { padding: space.gutter, paddingBottom: 0, gap: space.sm },
  offer: {
    minHeight: size.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    borderRadius: radius.lg,
    backgroundColor: color.field,
  },
  actions: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    flexDirection: 'row',
    gap: space.sm,
  },
  choose: { flex: 1, paddingHorizontal: space.md },
});
