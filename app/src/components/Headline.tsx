import type { ReactElement } from 'react';

import { Text } from './Text';

interface Props {
  lead: string;
  /** The last word or two, set in the serif. */
  accent: string;
  variant?: 'hero' | 'display' | 'headline' | 'title';
}

export function Headline({ lead, accent, variant = 'headline' }: Props): ReactElement {
  return (
    <Text variant={variant} role="heading" maxFontSizeMultiplier={1.4}>
      {lead}
      {variant === 'display' ? '\n' : ' '}
      <Text variant={variant} accent>
        {accent}
      </Text>
    </Text>
  );
}
