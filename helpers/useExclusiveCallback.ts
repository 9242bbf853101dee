import {useRef} from 'react';

/** Drops a call while an earlier one is pending, so a double tap acts once. */
export const useExclusiveCallback = <TArguments extends unknown[]>(
  callback: (...callArguments: TArguments) => Promise<unknown>,
): ((...callArguments: TArguments) => Promise<void>) => {
  const isPendingRef = useRef(false);
  return async (...callArguments) => {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    try {
      await callback(...callArguments);
    } finally {
      isPendingRef.current = false;
    }
  };
};
