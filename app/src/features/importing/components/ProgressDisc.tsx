import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/lib/format';
import { color, floatingShadow, radius, space } from '@/lib/tokens';

import type { Hold, ImportStatus } from '../hooks/useImportStatus';
import { Ring } from './Ring';

const holdIcons: Record<Hold, IconName | null> = {
  paused: 'pause',
  offline: 'cloud-offline-outline',
  wifi: 'wifi',
  serverFull: 'alert',
  retrying: null,
};

interface Props {
  status: ImportStatus;
  onPress: () => void;
}

export function ProgressDisc({ status, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { waiting, failed, doneCount, total, hold } = status;
  const isOver = waiting.length === 0;
  const icon = isOver ? 'alert' : hold && holdIcons[hold];
  const label = isOver
    ? t('importing.failedCount', { count: failed.length })
    : t('importing.progress.left', { count: waiting.length });
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.disc} testID="import-progress">
      <Ring
        progress={isOver ? 1 : doneCount / total}
        diameter={46}
        stroke={3}
        tint={failed.length > 0 ? color.dangerOnDark : color.onDark}
        track={color.outlineOnDark}
      >
        {icon ? (
          <Icon name={icon} size={20} color={color.onDark} />
        ) : (
          <Text variant="tab" tone="inverse" maxFontSizeMultiplier={1.1} numberOfLines={1}>
            {format.count(waiting.length)}
          </Text>
        )}
      </Ring>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: {
    padding: space.xs,
    borderRadius: radius.full,
    backgroundColor: color.ink,
    boxShadow: floatingShadow,
  },
});
