import {BoatDeletion} from '../../views/boat-deletion/BoatDeletion';
import {BoatSetup} from '../../views/boat-setup/BoatSetup';
import {BoatSwitcher} from '../../views/boat-switcher/BoatSwitcher';
import {CustomComponentForm} from '../../views/custom-component-form/CustomComponentForm';
import {PlannedComponentForm} from '../../views/planned-component-form/PlannedComponentForm';
import {RetiredComponents} from '../../views/retired-components/RetiredComponents';
import type {ScreenDefinitions} from '../screenDefinition';

export const boatsScreens: Partial<ScreenDefinitions> = {
  BoatSetup: {component: BoatSetup, presentation: 'page'},
  PlannedComponentForm: {component: PlannedComponentForm, presentation: 'page'},
  CustomComponentForm: {component: CustomComponentForm, presentation: 'page'},
  BoatSwitcher: {component: BoatSwitcher, presentation: 'sheet'},
  BoatDeletion: {component: BoatDeletion, presentation: 'page'},
  RetiredComponents: {component: RetiredComponents, presentation: 'page'},
};
