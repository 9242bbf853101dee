import {GaugePointsForm} from '../../views/gauge-points-form/GaugePointsForm';
import {GaugePoints} from '../../views/gauge-points/GaugePoints';
import {HaulOutComparison} from '../../views/haul-out-comparison/HaulOutComparison';
import {TensionForm} from '../../views/tension-form/TensionForm';
import {TensionReadings} from '../../views/tension-readings/TensionReadings';
import {TensionSheet} from '../../views/tension-sheet/TensionSheet';
import type {ScreenDefinitions} from '../screenDefinition';

export const tensionScreens: Partial<ScreenDefinitions> = {
  TensionForm: {component: TensionForm, presentation: 'page'},
  TensionReadings: {component: TensionReadings, presentation: 'page'},
  TensionSheet: {component: TensionSheet, presentation: 'page'},
  HaulOutComparison: {component: HaulOutComparison, presentation: 'page'},
  GaugePoints: {component: GaugePoints, presentation: 'page'},
  GaugePointsForm: {component: GaugePointsForm, presentation: 'page'},
};
