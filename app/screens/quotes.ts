import type {ScreenDefinitions} from '../screenDefinition';

export const quotesScreens: Partial<ScreenDefinitions> = {};
