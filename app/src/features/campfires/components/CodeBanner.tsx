import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Share, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { color, radius, space } from '@/lib/tokens';

import { CopyButton } from './CopyButton';

interface Props {
  title: string;
  code: string;
  /** Further buttons. */
  children?: ReactNode;
}

export function CodeBanner({ title, code, children }: Props): ReactElement {
  const { t } = useTranslation();
  const canShare = Platform.OS !== 'web' || 'share' in navigator;

  function share(): void {
    // A browser rejects when the person closes its share sheet.
    Share.share({ message: t('campfires.invitation', { title, code }) }).catch(() => undefined);
  }

  return (
    <View style={styles.banner}>
      <Text variant="label" tone="secondary">
        {t('campfires.inviteCode')}
      </Text>
      <Text
        variant="title"
        selectable
        maxFontSizeMultiplier={1.1}
        aria-label={Platform.OS === 'web' ? undefined : [...code].join(' ')}
        style={styles.code}
        testID="invite-code"
      >
        {code}
      </Text>
      <View style={styles.buttons}>
        {canShare && (
          <Button compact icon="share-outline" label={t('campfires.share')} onPress={share} />
        )}
        <CopyButton text={code} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.lg,
    backgroundColor: color.field,
  },
  code: { letterSpacing: 4 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
});
