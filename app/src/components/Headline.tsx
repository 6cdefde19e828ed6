import type { ReactElement } from 'react';

import { Text } from './Text';

interface Props {
  lead: string;
  /** The last word or two, set in the serif. */
  accent: string;
  variant?: 'hero' | 'display' | 'headline' | 'title';
}

const MOST_SCALE = 1.4;

export function Headline({ lead, accent, variant = 'headline' }: Props): ReactElement {
  return (
    <Text variant={variant} role="heading" maxFontSizeMultiplier={MOST_SCALE}>
      {lead}
      {variant === 'display' ? '\n' : ' '}
      <Text variant={variant} accent maxFontSizeMultiplier={MOST_SCALE}>
        {accent}
      </Text>
    </Text>
  );
}
