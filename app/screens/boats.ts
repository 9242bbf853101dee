import type {ScreenDefinitions} from '../screenDefinition';

export const boatsScreens: Partial<ScreenDefinitions> = {};
