import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';

import type { Submission } from '../hooks/useSubmit';

interface Props {
  form: Submission<never>;
  label: string;
  testID: string;
}

/** Sends a form, under the server's refusal if there was one. */
export function SubmitButton({ form, ...props }: Props): ReactElement {
  return (
    <>
      <ErrorText>{form.failure}</ErrorText>
      <Button {...props} onPress={form.submit} busy={form.busy} />
    </>
  );
}
