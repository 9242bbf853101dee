import type {ScreenDefinitions} from '../screenDefinition';

export const backupScreens: Partial<ScreenDefinitions> = {};
