import { useEffect, useState } from 'react';
import { forgetLeftOverToken } from '~/services/session';
import { restoreStore } from '~/store/stored-slice';

/** Whether the store holds what the device had saved. */
export function useRestoredStore(): boolean {
  const [isRestored, setIsRestored] = useState(false);
  useEffect(
    () =>
      void restoreStore()
        .then(forgetLeftOverToken)
        .then(() => setIsRestored(true)),
    [],
  );
  return isRestored;
}
