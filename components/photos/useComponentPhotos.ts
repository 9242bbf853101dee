import {shallowEqual} from 'react-redux';
import type {Id} from '../../domain/records/common';
import type {Photo} from '../../domain/records/photo';
import {selectComponentPhotos} from '../../store/photos/componentPhotos';
import {useStoreSelector} from '../../store/hooks';

/** Oldest first. */
export const useComponentPhotos = (componentId: Id): Photo[] =>
  useStoreSelector(
    state => selectComponentPhotos(state, componentId),
    shallowEqual,
  );
