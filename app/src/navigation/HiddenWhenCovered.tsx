import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { Covered } from '@/components/Covered';

export function HiddenWhenCovered({ children }: { children: ReactNode }): ReactElement {
  return <Covered when={!useIsFocused()}>{children}</Covered>;
}
