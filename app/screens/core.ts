import type {ScreenDefinitions} from '../screenDefinition';

export const coreScreens: Partial<ScreenDefinitions> = {};
