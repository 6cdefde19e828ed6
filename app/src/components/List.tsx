import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import { ListCell } from '@/platform/list-cell';

interface Props<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A long list, which mounts only the rows near the screen. */
export function List<Item>(props: Props<Item>): ReactElement {
  return <FlashList CellRendererComponent={ListCell} {...props} />;
}
