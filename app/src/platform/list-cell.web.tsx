import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { ListCellProps } from './list-cell';

/** Found by the `reading-flow` rule in index.html. */
const marked = { dataSet: { listCell: '' } };

/** Recycling shuffles the rows in the document, so Tab and screen readers are told their order. */
export function ListCell({ index, style, ...props }: ListCellProps): ReactElement {
  return <View {...props} {...marked} style={[style, { readingOrder: `${index}` } as ViewStyle]} />;
}
