import {useDeferredValue} from 'react';

/**
 * True at first, then false in a background render. A screen uses it to appear
 * before it builds the content below the fold.
 */
export const useIsInitialRender = (): boolean => useDeferredValue(false, true);
