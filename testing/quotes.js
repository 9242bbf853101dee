import {parseDiameter, parseLength} from '../domain/input/dimension';
import {createQuote} from '../store/quotes/quoteEditing';
import {addBoat} from './boats';
import {unwrapResult} from './inspections';
import {createTestStore} from './testStore';

export const toDiameter = text => unwrapResult(parseDiameter(text, 'metric'));

export const toLength = text => unwrapResult(parseLength(text, 'metric'));

export const createPartDraft = overrides => ({
  name: 'Turnbuckle',
  kind: 'turnbuckle',
  material: 'stainlessHardware',
  size: '8 mm',
  unitPrice: '120.00',
  currency: 'GBP',
  ...overrides,
});

export const createLine = overrides => ({
  description: 'Labour',
  quantity: 1,
  ...overrides,
});

/** A test store with one boat and one quote in GBP that has `lines`. */
export const createQuoteFixture = async (lines = []) => {
  const testStore = await createTestStore();
  const {boat} = addBoat(testStore);
  const quoteId = unwrapResult(
    testStore.dispatch(createQuote({boatId: boat.id, title: 'Refit', lines})),
  );
  const getQuote = () => testStore.getState().quotes[quoteId];
  const getLineReference = index => ({
    quoteId,
    lineId: getQuote().lines[index].id,
  });
  return {...testStore, boat, quoteId, getQuote, getLineReference};
};
