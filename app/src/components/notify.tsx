/** Short notices in one dark pill. On phones they lie beneath a sheet, so forms show errors inline. */

import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { useReducedMotion } from '@/lib/reduced-motion';
import { color, floatingShadow, radius, size, space } from '@/lib/tokens';

import { Button } from './Button';
import { Icon } from './Icon';
import { Pinned } from './Pinned';
import { Surface } from './surface';
import { Text } from './Text';

const kinds = {
  success: { icon: 'checkmark-circle', tint: color.success, shownMs: 3000 },
  info: { icon: 'information-circle', tint: color.onDark, shownMs: 4000 },
  error: { icon: 'alert-circle', tint: color.dangerOnDark, shownMs: 5000 },
} as const;

const SHOWN_WITH_ACTION_MS = 8000;

interface Notice {
  kind: keyof typeof kinds;
  title: string;
  detail?: string;
  /** Such as Undo. */
  action?: { label: string; onPress: () => void };
}

export function notify(notice: Notice): void {
  const visibilityTime = notice.action ? SHOWN_WITH_ACTION_MS : kinds[notice.kind].shownMs;
  Toast.show({ type: 'notice', props: notice, visibilityTime });
  AccessibilityInfo.announceForAccessibility(notice.title);
}

function NoticePill({ props, isVisible }: ToastConfigParams<Notice>): ReactElement | null {
  if (!isVisible) return null;
  const { kind, title, detail, action } = props;
  return (
    <Surface dark>
      <Pinned role="alert" testID="notice" style={styles.pill}>
        <Icon name={kinds[kind].icon} size={18} color={kinds[kind].tint} />
        <View style={styles.words}>
          <Text variant="smallStrong">{title}</Text>
          {!!detail && (
            <Text variant="caption" tone="secondary">
              {detail}
            </Text>
          )}
        </View>
        {action && (
          <Button
            label={action.label}
            compact
            testID="notice-action"
            onPress={() => {
              Toast.hide();
              action.onPress();
            }}
          />
        )}
      </Pinned>
    </Surface>
  );
}

const config = { notice: (params: ToastConfigParams<Notice>) => <NoticePill {...params} /> };
const atOnce = { type: 'timing', duration: 0 } as const;

/** Notices sit below the header, so that they never cover Back or Save. */
export function NoticeHost(): ReactElement {
  const topOffset = useSafeAreaInsets().top + size.header;
  const animation = useReducedMotion() ? atOnce : undefined;
  // Without `type`, the library keeps a notice of its own off screen, in the keyboard's way.
  return <Toast type="notice" config={config} topOffset={topOffset} animationConfig={animation} />;
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.sheet,
    backgroundColor: color.darkSurface,
    boxShadow: floatingShadow,
  },
  words: { flexShrink: 1 },
});
