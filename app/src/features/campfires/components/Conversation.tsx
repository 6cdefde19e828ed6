import type { Campfire, Entry } from '@family/core/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyPage } from '@/components/EmptyState';
import { Pinned } from '@/components/Pinned';
import { Text } from '@/components/Text';
import { color, size, space } from '@/lib/tokens';
import { KeyboardAvoidingView, useIsKeyboardOpen } from '@/platform/keyboard';

import { feedQuery } from '../api/queries';
import { draftsIn, settleDraft } from '../store/drafts';
import { Awaiting } from './Awaiting';
import { CodeBanner } from './CodeBanner';
import { Composer } from './Composer';
import { Feed } from './Feed';
import { StaleNote } from './StaleNote';
import { UnsentDrafts } from './UnsentDrafts';

/** A campfire's entries, with the composer under them. */
export function Conversation({ campfire }: { campfire: Campfire }): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const isTyping = useIsKeyboardOpen();
  const { data: feed, error } = useQuery(feedQuery(campfire.id));
  const list = useRef<FlashListRef<Entry>>(null);
  const unfinishedEdit = (): Entry | undefined =>
    draftsIn(campfire.id).find(({ entry }) => entry)?.entry;
  const [edited, setEdited] = useState(unfinishedEdit);
  const place = { campfireId: campfire.id, entry: edited };
  const isLit = campfire.state === 'lit';

  // A post whose answer was lost shows up here, and what is typed next must not replace it.
  useEffect(() => feed?.entries.forEach(settleDraft), [feed]);

  function finishWriting(): void {
    if (edited) setEdited(unfinishedEdit());
    else list.current?.scrollToEnd({ animated: false });
  }

  const empty = (
    <EmptyPage
      icon="chatbubbles-outline"
      title={t('campfires.noEntries')}
      body={isLit ? t('campfires.noEntriesBody') : undefined}
    >
      {isLit && campfire.inviteCode && (
        <CodeBanner title={campfire.title} code={campfire.inviteCode} />
      )}
    </EmptyPage>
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
      <Pinned style={[styles.foot, { marginBottom: isTyping ? 0 : bottom }]}>
        {isLit ? (
          <Composer key={edited?.id} place={place} onDone={finishWriting} />
        ) : (
          <View style={styles.closed}>
            <Text variant="small" tone="secondary" centered>
              {t('errors.campfire_closed')}
            </Text>
            <UnsentDrafts campfireId={campfire.id} />
          </View>
        )}
      </Pinned>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: size.reading, alignSelf: 'center' },
  feed: { flex: 1 },
  foot: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: size.hairline,
    borderTopColor: color.hairline,
  },
  closed: { gap: space.sm, padding: space.sm },
});
