import {indexById} from '../../domain/collections';
import {getQuoteTotal} from '../../domain/quotes/totals';
import {QUOTE_LIMITS} from '../../domain/records/quote';
import {EMPTY_DATABASE} from '../../domain/tables';
import {unwrapResult} from '../../testing/inspections';
import {
  createLine,
  createPartDraft,
  createQuoteFixture,
} from '../../testing/quotes';
import {createTestStore} from '../../testing/testStore';
import {databaseReplaced} from '../databaseActions';
import {addPart, deletePart, editPart} from './partEditing';
import {selectParts} from './parts';
import {addPartLine} from './quoteLines';

const createQuotedPart = async () => {
  const fixture = await createQuoteFixture();
  const partId = unwrapResult(fixture.dispatch(addPart(createPartDraft())));
  fixture.dispatch(addPartLine(fixture.quoteId, partId));
  return {...fixture, partId};
};

test('the catalog sorts sizes by number', async () => {
  const {dispatch, getState} = await createTestStore();
  for (const size of ['10 mm', '5 mm', '8 mm']) {
    dispatch(addPart(createPartDraft({size})));
  }
  expect(selectParts(getState()).map(({size}) => size)).toEqual([
    '5 mm',
    '8 mm',
    '10 mm',
  ]);
});

test('editing a part leaves its quote line unchanged', async () => {
  const {dispatch, getQuote, partId} = await createQuotedPart();
  dispatch(
    editPart(partId, createPartDraft({name: 'Other', unitPrice: '1.00'})),
  );
  expect(getQuote().lines).toMatchObject([
    {description: 'Turnbuckle, 8 mm', unitPrice: '120.00'},
  ]);
});

test('deleting a part leaves its quote line as free text', async () => {
  const {dispatch, getQuote, partId} = await createQuotedPart();
  const [line] = getQuote().lines;
  dispatch(deletePart(partId));
  expect(getQuote().lines).toEqual([{...line, partId: undefined}]);
});

test('editing a deleted part fails', async () => {
  const {dispatch, partId} = await createQuotedPart();
  dispatch(deletePart(partId));
  expect(dispatch(editPart(partId, createPartDraft())).error).toBe('notFound');
});

test('saving a priced line to the catalog links it and keeps its price', async () => {
  const {dispatch, getQuote, getLineReference} = await createQuoteFixture([
    createLine({unitPrice: '99.00'}),
  ]);
  const partId = unwrapResult(
    dispatch(addPart(createPartDraft(), getLineReference(0))),
  );
  expect(getQuote().lines).toMatchObject([{partId, unitPrice: '99.00'}]);
});

test('saving an unpriced line to the catalog prices it', async () => {
  const {dispatch, getQuote, getLineReference} = await createQuoteFixture([
    createLine(),
  ]);
  dispatch(addPart(createPartDraft(), getLineReference(0)));
  expect(getQuoteTotal(getQuote().lines).amount).toBe('120.00');
});

test('a full catalog refuses another part', async () => {
  const {dispatch} = await createTestStore();
  const parts = Array.from({length: QUOTE_LIMITS.partCount}, (_, index) =>
    createPartDraft({id: `part${index}`}),
  );
  dispatch(databaseReplaced({...EMPTY_DATABASE, parts: indexById(parts)}));
  expect(dispatch(addPart(createPartDraft())).error).toBe('tooManyParts');
});
