import { useMutation } from '@tanstack/react-query';

import { confirm } from '@/components/confirm';
import { notify } from '@/components/notify';

import { refreshCampfires } from '../api/queries';
import { useProblemText } from './useProblemText';

type Send = () => Promise<unknown>;

interface Change {
  run: (send: Send) => void;
  /** Asks first, and shows a failure as a notice. */
  runIfConfirmed: (question: Parameters<typeof confirm>[0], send: Send) => void;
  reset: () => void;
  busy: boolean;
  failure: string | null;
}

/** A write to a campfire. Even a refused one refreshes: the cause may be a closing or a removal. */
export function useChange(): Change {
  const problemText = useProblemText();
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (send: Send) => send(),
    onSettled: () => void refreshCampfires(),
  });
  const onError = (cause: Error): void => notify({ kind: 'error', title: problemText(cause) });
  return {
    run: (send) => void (isPending || mutate(send)),
    runIfConfirmed: (question, send) =>
      void confirm(question).then((yes) => yes && mutate(send, { onError })),
    reset,
    busy: isPending,
    failure: error && problemText(error),
  };
}
