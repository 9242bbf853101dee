import fc from 'fast-check';
import {RERATE_REASONS} from '../../domain/records/inspection';
import {INSPECTION_OPERATIONS} from './inspectionOperations';
import {QUOTE_OPERATIONS} from './quoteOperations';
import {RIG_OPERATIONS} from './rigOperations';

const ALL_OPERATIONS = {
  ...INSPECTION_OPERATIONS,
  ...RIG_OPERATIONS,
  ...QUOTE_OPERATIONS,
};

const DEFAULT_WEIGHT = 4;
const WEIGHTS = {
  rateItemGood: 16,
  rateByName: 20,
  quickRate: 14,
  complete: 12,
  createOrDuplicateQuote: 8,
  saveInsurerForm: 8,
  startInsurerForm: 12,
  deleteBoat: 1,
};

const createOperationArbitrary = operations =>
  fc.record({
    type: fc.oneof(
      ...Object.keys(operations).map(type => ({
        arbitrary: fc.constant(type),
        weight: WEIGHTS[type] ?? DEFAULT_WEIGHT,
      })),
    ),
    boatIndex: fc.constantFrom(0, 0, 0, 1),
    templateId: fc.constantFrom('annual', 'insurance', 'preSail'),
    index: fc.nat(11),
    itemIndex: fc.nat(5),
    condition: fc.constantFrom('good', 'fair', 'poor'),
    reason: fc.constantFrom(undefined, undefined, ...RERATE_REASONS),
    flag: fc.boolean(),
    text: fc.string({unit: 'binary'}),
    // The clock also moves backwards.
    dayOfMonth: fc.integer({min: 10, max: 28}),
  });

export const inspectionOperationArbitrary = createOperationArbitrary(
  INSPECTION_OPERATIONS,
);

export const operationArbitrary = createOperationArbitrary(ALL_OPERATIONS);

export const applyOperation = async (store, boatId, operation) => {
  store.device.clock.setNow(`2027-03-${operation.dayOfMonth}T10:00`);
  await store.dispatch(
    ALL_OPERATIONS[operation.type]({...operation, store, boatId}),
  );
};
