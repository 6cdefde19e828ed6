import { memo, startTransition, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';

interface Props {
  /** Also called, with the text as it stands, when the box takes the focus. */
  onSearch: (query: string) => void;
}

const ClearButton = memo(function ClearButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="close-circle"
      tone="secondary"
      label={t('stories.search.clear')}
      onPress={onPress}
    />
  );
});

/** Shows each letter at once. The results follow, and give way to the next letter. */
export const SearchBox = memo(function SearchBox({ onSearch }: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  function search(query: string): void {
    setText(query);
    startTransition(() => onSearch(query));
  }

  const clear = useLatestCallback(() => search(''));

  return (
    <TextField
      testID="search-input"
      label={t('stories.search.label')}
      hideLabel
      placeholder={t('stories.search.placeholder')}
      value={text}
      onChangeText={search}
      onFocus={() => search(text)}
      autoCapitalize="none"
      maxFontSizeMultiplier={1.5}
      autoCorrect={false}
      enterKeyHint="search"
      trailing={text !== '' && <ClearButton onPress={clear} />}
    />
  );
});
