import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { Header } from '@/components/Header';
import { Headline } from '@/components/Headline';
import { Screen } from '@/components/Screen';

interface Props {
  lead: string;
  accent: string;
  onBack: () => void;
  children: ReactNode;
}

/** A black page that Welcome leads to. */
export function FormPage({ lead, accent, onBack, children }: Props): ReactElement {
  // As on Welcome, a covered form is kept from autofill.
  const isInFront = useIsFocused();
  return (
    <Screen dark scroll header={<Header onBack={onBack} />}>
      <Headline lead={lead} accent={accent} />
      {isInFront && children}
    </Screen>
  );
}
