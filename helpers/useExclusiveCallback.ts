import {useRef} from 'react';

/** Drops a call while an earlier one is pending, so a double tap acts once. */
export const useExclusiveCallback = (
  callback: () => Promise<unknown>,
): (() => Promise<void>) => {
  const isPendingRef = useRef(false);
  return async () => {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    try {
      await callback();
    } finally {
      isPendingRef.current = false;
    }
  };
};
