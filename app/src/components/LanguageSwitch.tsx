import { languages, type Language } from '@family/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { chooseLanguage, useLanguage } from '@/lib/i18n';
import { space } from '@/lib/tokens';

import { Chip } from './Chip';

/** Each in its own script, so that it can be found by someone who reads only that one. */
const ownNames: Record<Language, string> = { en: 'English', bn: 'বাংলা' };

export function LanguageSwitch(): ReactElement {
  const { t } = useTranslation();
  const current = useLanguage();
  return (
    <View role="radiogroup" aria-label={t('common.language')} style={styles.row}>
      {languages.map((language) => (
        <Chip
          key={language}
          label={ownNames[language]}
          selected={language === current}
          onPress={() => void chooseLanguage(language)}
          testID={`language-${language}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: space.sm } });
