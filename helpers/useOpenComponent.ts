import {useCallback} from 'react';
import type {Id} from '../domain/records/common';
import {useNavigation} from './navigation';

/** The callback keeps its identity, so memoized rows do not render again. */
export const useOpenComponent = (): ((componentId: Id) => void) => {
  const {openScreen} = useNavigation();
  return useCallback(
    componentId => openScreen('ComponentDetail', {componentId}),
    [openScreen],
  );
};
