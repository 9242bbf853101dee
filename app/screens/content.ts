import type {ScreenDefinitions} from '../screenDefinition';

export const contentScreens: Partial<ScreenDefinitions> = {};
