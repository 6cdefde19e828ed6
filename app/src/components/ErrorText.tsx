import type { ReactElement } from 'react';

import { Text } from './Text';

/** A problem shown beside its cause, and announced. Draws nothing without one. */
export function ErrorText({ children }: { children?: string | null }): ReactElement | null {
  if (!children) return null;
  return (
    <Text variant="small" tone="danger" role="alert" aria-live="polite">
      {children}
    </Text>
  );
}
