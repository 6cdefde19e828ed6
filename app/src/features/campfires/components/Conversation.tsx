import type { Campfire, Entry } from '@family/core/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { size, space } from '@/lib/tokens';
import { KeyboardAvoidingView, useIsKeyboardOpen } from '@/platform/keyboard';

import { feedQuery } from '../api/queries';
import { draftAt } from '../store/drafts';
import { Awaiting } from './Awaiting';
import { CodeBanner } from './CodeBanner';
import { Composer } from './Composer';
import { Feed } from './Feed';
import { StaleNote } from './StaleNote';

/** A campfire's entries, with the composer under them. */
export function Conversation({ campfire }: { campfire: Campfire }): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const isTyping = useIsKeyboardOpen();
  const { data: feed, error } = useQuery(feedQuery(campfire.id));
  const list = useRef<FlashListRef<Entry>>(null);
  const [edited, setEdited] = useState<Entry>();
  const place = { campfireId: campfire.id, entry: edited };
  const isLit = campfire.state === 'lit';
  const unsentText = isLit ? '' : draftAt(place).text;

  function finishWriting(): void {
    if (edited) setEdited(undefined);
    else list.current?.scrollToEnd({ animated: false });
  }

  const empty = (
    <ScrollView contentContainerStyle={styles.empty}>
      <EmptyState
        icon="chatbubbles-outline"
        title={t('campfires.noEntries')}
        body={isLit ? t('campfires.noEntriesBody') : undefined}
      >
        {isLit && campfire.inviteCode && (
          <CodeBanner title={campfire.title} code={campfire.inviteCode} />
        )}
      </EmptyState>
    </ScrollView>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.column}>
      <StaleNote error={feed ? error : null} />
      <View style={styles.feed}>
        {!feed && <Awaiting error={error} />}
        {feed &&
          (feed.entries.length > 0 ? (
            <Feed ref={list} campfire={campfire} feed={feed} onEdit={setEdited} />
          ) : (
            empty
          ))}
      </View>
      <View style={{ paddingBottom: isTyping ? 0 : bottom }}>
        {isLit ? (
          <Composer key={edited?.id} place={place} onDone={finishWriting} />
        ) : (
          <View style={styles.closed}>
            <Text variant="small" tone="secondary" centered>
              {t('errors.campfire_closed')}
            </Text>
            {!!unsentText && (
              <Text selectable numberOfLines={6}>
                {unsentText}
              </Text>
            )}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: size.reading, alignSelf: 'center' },
  feed: { flex: 1 },
  empty: { flexGrow: 1 },
  closed: { gap: space.sm, padding: space.lg },
});
