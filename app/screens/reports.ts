import type {ScreenDefinitions} from '../screenDefinition';

export const reportsScreens: Partial<ScreenDefinitions> = {};
