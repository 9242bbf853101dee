import type {ScreenDefinitions} from '../screenDefinition';

export const inspectionsScreens: Partial<ScreenDefinitions> = {};
