import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { Loading } from '@/components/Loading';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { LibraryPhoto } from '@/features/library';
import { useErrorText } from '@/lib/error-text';
import { useFormat } from '@/lib/format';

import { fetchVersions } from '../api/stories-api';
import { TextCard } from './TextCard';

interface Props {
  photo: LibraryPhoto;
  onRestore: (text: string) => void;
  onClose: () => void;
}

export function VersionsSheet({ photo, onRestore, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const versions = useQuery({
    queryKey: ['story-versions', photo.id, photo.storyRevision],
    queryFn: () => fetchVersions(photo.id),
    // No copy outlives the sheet, so deleting the photo leaves none of its texts behind.
    gcTime: 0,
    networkMode: 'always',
    retry: false,
  });

  return (
    <Sheet visible title={t('stories.versions.open')} onClose={onClose}>
      {versions.isPending && <Loading />}
      {versions.isError && (
        <>
          <ErrorText>{errorText(versions.error)}</ErrorText>
          <Button label={t('common.retry')} compact onPress={() => void versions.refetch()} />
        </>
      )}
      {versions.data?.length === 0 && <Text tone="secondary">{t('stories.versions.none')}</Text>}
      {versions.data?.map(({ id, text, savedAt }) => (
        <TextCard key={id} caption={format.instant(savedAt)} text={text} testID="story-version">
          <Button
            label={t('stories.versions.restore')}
            kind="secondary"
            compact
            onPress={() => onRestore(text)}
          />
        </TextCard>
      ))}
    </Sheet>
  );
}
