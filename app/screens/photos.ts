import type {ScreenDefinitions} from '../screenDefinition';

export const photosScreens: Partial<ScreenDefinitions> = {};
