import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Question } from '@/components/Question';
import { useFailureText } from '@/features/importing';
import { dismissRefusal, updateUploads, type LibraryPhoto } from '@/features/library';

interface Props {
  photo: LibraryPhoto;
  onDelete: () => void;
}

/** An upload that failed, or a delete that was refused, and what can be done about it. */
export function PhotoQuestions({ photo, onDelete }: Props): ReactElement | null {
  const { t } = useTranslation();
  const failureText = useFailureText();
  if (photo.uploadFailure) {
    const title = `${t('timeline.uploadFailed')} ${failureText(photo.uploadFailure)}`;
    return (
      <Question title={title} testID="upload-failed">
        <Button
          compact
          label={t('common.retry')}
          onPress={() => void updateUploads([{ photoId: photo.id, parked: undefined }])}
        />
        <Button compact kind="secondary" label={t('common.delete')} onPress={onDelete} />
      </Question>
    );
  }
  if (!photo.deleteRefused) return null;
  return (
    <Question title={t('timeline.deleteRefused')} testID="delete-refused">
      <Button
        compact
        label={t('timeline.keepPhoto')}
        onPress={() => void dismissRefusal(photo.id, 'deletion')}
      />
      <Button compact kind="secondary" label={t('common.delete')} onPress={onDelete} />
    </Question>
  );
}
