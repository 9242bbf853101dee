import type {Id} from '../../../domain/records/common';
import type {Rig} from '../../../domain/records/inspection';
import type {ComponentSpec} from '../../../domain/rig/plan';
import type {PlannedComponent} from '../../../domain/rig/preview';
import type {Slot} from '../../../domain/rig/slots';
import type {NoParams} from './params';

export interface PlannedComponentEdit {
  label: string;
  specChanges: Partial<ComponentSpec>;
  appliesToBothSides: boolean;
}

// The two component forms edit a plan that is not in the store, so they return
// their result through a callback.
export interface BoatsScreenParams {
  BoatSetup: {boatId?: Id};
  PlannedComponentForm: {
    planned: PlannedComponent;
    rig: Rig;
    hasCounterpart: boolean;
    onSave: (edit: PlannedComponentEdit) => void;
  };
  CustomComponentForm: {
    stays: PlannedComponent[];
    rig: Rig;
    onSave: (slot: Omit<Slot, 'key'>) => void;
  };
  BoatSwitcher: NoParams;
  BoatDeletion: {boatId: Id};
  RetiredComponents: {boatId: Id};
}
