import type { Campfire, Entry, EntryPage } from '@family/core/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { List } from '@/components/List';
import { Sheet } from '@/components/Sheet';
import { useSession } from '@/features/auth';
import { space } from '@/lib/tokens';

import { campfiresApi } from '../api/campfires-api';
import { dropEntry, loadEarlier } from '../api/queries';
import { useChange } from '../hooks/useChange';
import { useProblemText } from '../hooks/useProblemText';
import { useRefresh } from '../hooks/useRefresh';
import { EntryRow } from './EntryRow';
import { SharedImage } from './SharedImage';

interface Props {
  campfire: Campfire;
  feed: EntryPage;
  onEdit: (entry: Entry) => void;
  ref: Ref<FlashListRef<Entry>>;
}

const openAtNewest = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

export function Feed({ campfire, feed, onEdit, ref }: Props): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const userId = useSession((session) => session.user?.id);
  const problemText = useProblemText();
  const refresh = useRefresh();
  const change = useChange();
  const earlier = useMutation({ mutationFn: () => loadEarlier(campfire.id) });
  const [enlargedId, setEnlargedId] = useState<string>();
  const enlarged = feed.entries.find(({ id }) => id === enlargedId);
  const isLit = campfire.state === 'lit';

  function remove(entry: Entry): void {
    change.runIfConfirmed(
      {
        title: t('campfires.deleteEntry'),
        body: t('campfires.deleteEntryBody'),
        action: t('common.delete'),
        danger: true,
      },
      () => campfiresApi.deleteEntry(entry.id).then(() => dropEntry(entry)),
    );
  }

  function renderEntry({ item }: { item: Entry }): ReactElement {
    const isOwn = item.authorId === userId;
    const canDelete = isOwn || (isLit && campfire.role === 'host');
    return (
      <EntryRow
        entry={item}
        isOwn={isOwn}
        onEnlarge={() => setEnlargedId(item.id)}
        onEdit={isOwn && isLit ? () => onEdit(item) : undefined}
        onDelete={canDelete ? () => remove(item) : undefined}
      />
    );
  }

  const top = feed.more ? (
    <View style={{ alignItems: 'center', paddingHorizontal: space.gutter }}>
      <Button
        compact
        kind="quiet"
        label={t('campfires.earlier')}
        busy={earlier.isPending}
        onPress={() => earlier.mutate()}
      />
      <ErrorText>{earlier.error && problemText(earlier.error)}</ErrorText>
    </View>
  ) : null;

  return (
    <>
      <List
        {...refresh}
        ref={ref}
        data={feed.entries}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        renderItem={renderEntry}
        maintainVisibleContentPosition={openAtNewest}
        onStartReached={() => feed.more && !earlier.isPending && earlier.mutate()}
        ListHeaderComponent={top}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        testID="feed"
      />
      {enlarged?.photo && (
        <Sheet
          visible
          title={t('campfires.photoBy', { name: enlarged.authorName })}
          onClose={() => setEnlargedId(undefined)}
        >
          <SharedImage
            photo={enlarged.photo}
            size="full"
            contentFit="contain"
            style={{ height: height * 0.7 }}
          />
        </Sheet>
      )}
    </>
  );
}
