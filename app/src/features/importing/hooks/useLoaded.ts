import { useEffect, useState } from 'react';

/** Runs `load` whenever it changes. The last value stays until the next one arrives. */
export function useLoaded<Value>(load: () => Promise<Value>): {
  value?: Value;
  hasFailed?: boolean;
} {
  const [state, setState] = useState<{ value?: Value; hasFailed?: boolean }>({});
  useEffect(() => {
    let isWanted = true;
    load().then(
      (value) => isWanted && setState({ value }),
      () => isWanted && setState({ hasFailed: true }),
    );
    return () => {
      isWanted = false;
    };
  }, [load]);
  return state;
}
