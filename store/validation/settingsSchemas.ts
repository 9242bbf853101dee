import * as v from 'valibot';
import {
  MAX_WARNING_YEARS,
  SETTINGS_ID,
  THEME_PREFERENCES,
  UNIT_SYSTEMS,
  type Counter,
  type Settings,
} from '../../domain/records/settings';
import {TENSION_UNITS} from '../../domain/records/tension';
import {
  countSchema,
  createIntegerSchema,
  createObjectSchema,
  idSchema,
  timestampSchema,
  titleSchema,
} from './commonSchemas';
import {currencySchema} from './quoteSchemas';

export const settingsSchema = createObjectSchema<Settings>({
  id: v.literal(SETTINGS_ID),
  tensionUnit: v.picklist(TENSION_UNITS),
  warningYears: createIntegerSchema(0, MAX_WARNING_YEARS),
  theme: v.picklist(THEME_PREFERENCES),
  unitSystem: v.optional(v.picklist(UNIT_SYSTEMS)),
  currentBoatId: v.optional(idSchema),
  inspectorName: v.optional(titleSchema),
  lastCurrency: v.optional(currencySchema),
  hasSeenInsuranceNotice: v.optional(v.boolean()),
  lastBackup: v.optional(
    createObjectSchema<Required<Settings>['lastBackup']>({
      savedAt: timestampSchema,
      recordCount: countSchema,
    }),
  ),
});

export const counterSchema = createObjectSchema<Counter>({
  id: idSchema,
  value: countSchema,
});
