import type {ScreenDefinitions} from '../screenDefinition';

export const tensionScreens: Partial<ScreenDefinitions> = {};
