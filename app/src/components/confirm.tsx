/** A yes-or-no question. The system's alert is not used because a browser has none. */

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { create } from 'zustand';

import { color, radius, space } from '@/lib/tokens';

import { Button } from './Button';
import { Overlay } from './Overlay';
import { Surface } from './surface';
import { Text } from './Text';

interface Question {
  title: string;
  body?: string;
  action: string;
  /** Replaces "Cancel". */
  cancel?: string;
  danger?: boolean;
}

const useAsked = create<{ asked: (Question & { resolve: (yes: boolean) => void }) | null }>(() => ({
  asked: null,
}));

function answer(yes: boolean): void {
  useAsked.getState().asked?.resolve(yes);
  useAsked.setState({ asked: null });
}

/** Answers no. A question must not outlast the screen that asked it. */
export const withdrawQuestion = (): void => answer(false);

export function confirm(question: Question): Promise<boolean> {
  withdrawQuestion();
  // iOS's overlay leaves the keyboard up, over the answers.
  if (Platform.OS === 'ios') Keyboard.dismiss();
  return new Promise((resolve) => useAsked.setState({ asked: { ...question, resolve } }));
}

/** iOS cannot present a second modal beside an open sheet. */
function AboveEverything({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Overlay label={label} onClose={withdrawQuestion}>
      {children}
    </Overlay>
  );
}

export function ConfirmHost(): ReactElement | null {
  const { t } = useTranslation();
  const { asked } = useAsked();
  if (!asked) return null;
  return (
    <AboveEverything label={asked.title}>
      <Surface dark>
        <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
          <View style={styles.card}>
            <Text variant="heading" role="heading" centered>
              {asked.title}
            </Text>
            {!!asked.body && (
              <Text variant="small" tone="secondary" centered>
                {asked.body}
              </Text>
            )}
            <Button
              label={asked.action}
              kind={asked.danger ? 'danger' : 'primary'}
              onPress={() => answer(true)}
              style={styles.action}
              testID="confirm-action"
            />
            <Button
              label={asked.cancel ?? t('common.cancel')}
              kind="quiet"
              compact
              onPress={withdrawQuestion}
              testID="confirm-cancel"
            />
          </View>
        </ScrollView>
      </Surface>
    </AboveEverything>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: color.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  card: {
    width: '100%',
    maxWidth: 320,
    padding: space.xl,
    paddingBottom: space.md,
    gap: space.sm,
    borderRadius: radius.xl,
    backgroundColor: color.darkSurface,
  },
  action: { marginTop: space.md },
});
