import { languages, searchKey } from '@family/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { Header } from '@/components/Header';
import { Headline } from '@/components/Headline';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { deleteAccount } from '@/features/auth';
import { useErrorText } from '@/lib/error-text';
import type { ScreenProps } from '@/lib/routes';

import { ExportRow } from '../components/ExportRow';

interface Props extends ScreenProps<'DeleteAccount'> {
  /** What other people would lose. */
  warning: ReactElement;
}

export function DeleteAccountScreen({ navigation, warning }: Props): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const [typed, setTyped] = useState('');
  const deletion = useMutation({ mutationFn: deleteAccount });
  // Either language's word counts: the keyboard may not match the app's language.
  const isConfirmed = languages.some(
    (lng) => searchKey(t('settings.deleteWord', { lng })) === searchKey(typed.trim()),
  );
  return (
    <Screen scroll header={<Header onBack={navigation.goBack} />}>
      <Headline lead={t('settings.deleteLead')} accent={t('settings.deleteAccent')} />
      <Text>{t('settings.deleteBody')}</Text>
      {warning}
      <ExportRow />
      <TextField
        label={t('settings.typeWord')}
        value={typed}
        onChangeText={setTyped}
        readOnly={deletion.isPending}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        testID="delete-word"
      />
      <ErrorText>{deletion.error && errorText(deletion.error)}</ErrorText>
      <Button
        label={t('settings.deleteForever')}
        kind="danger"
        disabled={!isConfirmed}
        busy={deletion.isPending}
        onPress={() => deletion.mutate()}
        testID="confirm-delete-account"
      />
      {deletion.isPending && (
        <Text variant="small" tone="secondary" role="status" centered>
          {t('settings.deleting')}
        </Text>
      )}
    </Screen>
  );
}
