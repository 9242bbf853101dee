import {BoatFinding} from '../../views/boat-finding/BoatFinding';
import {Inspect} from '../../views/inspect/Inspect';
import {QuickRate} from '../../views/quick-rate/QuickRate';
import {RunnerItems} from '../../views/runner-items/RunnerItems';
import {Runner} from '../../views/runner/Runner';
import type {ScreenDefinitions} from '../screenDefinition';

export const inspectionsScreens: Partial<ScreenDefinitions> = {
  Inspect: {component: Inspect, presentation: 'tab'},
  Runner: {component: Runner, presentation: 'page'},
  RunnerItems: {component: RunnerItems, presentation: 'page'},
  QuickRate: {component: QuickRate, presentation: 'page'},
  BoatFinding: {component: BoatFinding, presentation: 'page'},
};
