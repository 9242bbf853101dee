import type {Id} from '../../domain/records/common';
import type {Component} from '../../domain/records/component';
import type {Rig} from '../../domain/records/inspection';
import {useStoreSelector} from '../../store/hooks';
import {selectOpenInspection} from '../../store/inspections/openInspections';
import {selectRig} from '../../store/rig/rig';

/** The rows keep typed text in state, so each item needs its own React `key`. */
export interface MeasuringPageProps {
  inspectionId: Id;
  itemId: string;
  /** The active stays to measure. */
  components: readonly Component[];
}

/** Undefined once the inspection is completed or discarded. */
export const useOpenInspectionRig = (inspectionId: Id): Rig | undefined =>
  useStoreSelector(state => {
    const inspection = selectOpenInspection(state, inspectionId);
    return inspection && selectRig(state, inspection.boatId);
  });
