import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { discardUploads, updateUploads, type Upload } from '@/features/library';
import { color, radius, space } from '@/lib/tokens';

import { useFailureText } from '../hooks/useFailureText';

const LISTED_AT_ONCE = 20;

function Actions({ uploads, name }: { uploads: Upload[]; name?: string }): ReactElement {
  const { t } = useTranslation();
  const photoIds = uploads.map(({ photoId }) => photoId);
  const retries = photoIds.map((photoId) => ({ photoId, parked: undefined }));
  return (
    <View role="group" aria-label={name} style={styles.actions}>
      <Button
        compact
        kind="secondary"
        label={t(name ? 'importing.retry' : 'importing.retryAll')}
        onPress={() => void updateUploads(retries)}
      />
      <Button
        compact
        kind="quiet"
        label={t(name ? 'importing.remove' : 'importing.removeAll')}
        onPress={() => void discardUploads(photoIds)}
      />
    </View>
  );
}

/** Removing one keeps any story written for it, as a draft. */
export function FailedUploads({ failed }: { failed: Upload[] }): ReactElement {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const [listed, setListed] = useState(LISTED_AT_ONCE);
  return (
    <>
      <Text variant="heading" role="heading">
        {t('importing.failedCount', { count: failed.length })}
      </Text>
      {failed.length > 1 && <Actions uploads={failed} />}
      {failed.slice(0, listed).map((upload) => {
        const name = upload.fileName ?? t('importing.unnamed');
        return (
          <View key={upload.id} style={styles.card} testID="failed-upload">
            <Text variant="smallStrong">{name}</Text>
            <Text variant="small" tone="danger">
              {upload.parked && failureText(upload.parked)}
            </Text>
            <Actions uploads={[upload]} name={name} />
          </View>
        );
      })}
      {failed.length > listed && (
        <Button
          kind="quiet"
          label={t('importing.showMore')}
          onPress={() => setListed(listed + LISTED_AT_ONCE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.md,
    gap: space.xs,
    borderRadius: radius.lg,
    backgroundColor: color.dangerWash,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
