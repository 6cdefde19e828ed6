import type { ComponentProps, ComponentType } from 'react';
import type { View } from 'react-native';

export type ListCellProps = ComponentProps<typeof View> & { index: number };

/** On a phone, the list's own cell serves. */
export const ListCell: ComponentType<ListCellProps> | undefined = undefined;
