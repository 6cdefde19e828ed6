import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { color, radius, size } from '@/lib/tokens';

interface Props {
  disabled: boolean;
  busy: boolean;
  onPress: () => void;
}

export function SendButton({ disabled, busy, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const ink = disabled ? color.secondary : color.onDark;
  return (
    <Touchable
      aria-label={t('campfires.send')}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.disc, { backgroundColor: disabled ? color.disabled : color.ink }]}
      testID="send-entry"
    >
      {busy ? <ActivityIndicator color={ink} aria-hidden /> : <Icon name="arrow-up" color={ink} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: size.touch + 6,
    height: size.touch + 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
