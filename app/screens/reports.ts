import {BoatDetails} from '../../views/boat-details/BoatDetails';
import {Correction} from '../../views/correction/Correction';
import {History} from '../../views/history/History';
import {OptionPicker} from '../../views/option-picker/OptionPicker';
import {Report} from '../../views/report/Report';
import {RigSummary} from '../../views/rig-summary/RigSummary';
import type {ScreenDefinitions} from '../screenDefinition';

export const reportsScreens: Partial<ScreenDefinitions> = {
  History: {component: History, presentation: 'tab'},
  Report: {component: Report, presentation: 'page'},
  Correction: {component: Correction, presentation: 'page'},
  OptionPicker: {component: OptionPicker, presentation: 'page'},
  RigSummary: {component: RigSummary, presentation: 'page'},
  BoatDetails: {component: BoatDetails, presentation: 'page'},
};
