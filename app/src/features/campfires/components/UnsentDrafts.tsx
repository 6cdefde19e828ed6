import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Text } from '@/components/Text';
import { space } from '@/lib/tokens';

import { draftsIn, useDrafts } from '../store/drafts';
import { CopyButton } from './CopyButton';

/** What was typed for a campfire that can no longer take it, to be copied elsewhere. */
export function UnsentDrafts({ campfireId }: { campfireId: string }): ReactElement | null {
  const { t } = useTranslation();
  const drafts = useDrafts(useShallow((all) => draftsIn(campfireId, all)));
  const text = drafts
    .map((draft) => draft.text)
    .join('\n\n')
    .trim();
  if (!text) return null;
  return (
    <View style={styles.unsent} testID="unsent-entry">
      <Text variant="label" tone="secondary">
        {t('campfires.unsent')}
      </Text>
      <Text numberOfLines={2}>{text}</Text>
      <CopyButton text={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  unsent: { alignItems: 'center', gap: space.sm, paddingTop: space.sm },
});
