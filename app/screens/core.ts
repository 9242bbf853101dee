import {ChoiceSheet} from '../../views/choice-sheet/ChoiceSheet';
import type {ScreenDefinitions} from '../screenDefinition';

export const coreScreens: Partial<ScreenDefinitions> = {
  ChoiceSheet: {component: ChoiceSheet, presentation: 'sheet'},
};
