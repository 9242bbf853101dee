import * as v from 'valibot';
import {TEXT_LIMITS} from '../../domain/records/common';
import {QUOTE_LIMITS} from '../../domain/records/quote';
import {addBoat} from '../../testing/boats';
import {unwrapResult} from '../../testing/inspections';
import {
  createLine,
  createPartDraft,
  createQuoteFixture,
  toDiameter,
  toLength,
} from '../../testing/quotes';
import {createTestStore} from '../../testing/testStore';
import {deleteBoat} from '../rig/boatDeletion';
import {setBoatArchived} from '../rig/boats';
import {getPdfDirectory} from '../directories';
import {addPart, deletePart} from './partEditing';
import {ROW_KEYS} from '../persistence/rowLayout';
import {
  createQuote,
  deleteQuote,
  moveQuote,
  saveQuote,
  setQuoteCurrency,
} from './quoteEditing';
import {
  addLine,
  addPartLine,
  editLine,
  priceLinesFromParts,
  removeLine,
  restoreLine,
} from './quoteLines';
import {selectListedQuotes} from './quotes';
import {quoteSchema} from '../validation/quoteSchemas';

describe('quotes', () => {
  test('the first quote is in the region’s currency', async () => {
    const {getQuote, device} = await createQuoteFixture();
    expect(getQuote().currency).toBe(device.region.currency);
  });

  test('a later quote is in the last currency used', async () => {
    const {dispatch, getState, boat, quoteId} = await createQuoteFixture();
    dispatch(setQuoteCurrency(quoteId, 'NZD', 'reprice'));
    const nextId = unwrapResult(
      dispatch(createQuote({boatId: boat.id, title: ''})),
    );
    expect(getState().quotes[nextId].currency).toBe('NZD');
  });

  test('editing a quote leaves its duplicate unchanged', async () => {
    const {dispatch, getState, getQuote, getLineReference} =
      await createQuoteFixture([createLine({unitPrice: '7.00'})]);
    const copyId = unwrapResult(dispatch(createQuote(getQuote())));
    dispatch(editLine(getLineReference(0), {unitPrice: '3.50'}));
    expect(getState().quotes[copyId].lines).toMatchObject([
      {unitPrice: '7.00'},
    ]);
  });

  test('restoring a quote drops its link to a part deleted meanwhile', async () => {
    const {dispatch, getQuote, quoteId} = await createQuoteFixture();
    const partId = unwrapResult(dispatch(addPart(createPartDraft())));
    dispatch(addPartLine(quoteId, partId));
    const quote = getQuote();
    dispatch(deleteQuote(quoteId));
    dispatch(deletePart(partId));
    dispatch(saveQuote(quote));
    expect(getQuote().lines).toEqual([{...quote.lines[0], partId: undefined}]);
  });

  test('a quote cannot be restored after its boat is deleted', async () => {
    const {dispatch, getQuote, boat} = await createQuoteFixture();
    const quote = getQuote();
    await dispatch(deleteBoat(boat.id));
    expect(dispatch(saveQuote(quote)).error).toBe('notFound');
    expect(getQuote()).toBeUndefined();
  });

  test.each([
    ['deleting', deleteQuote],
    ['moving', moveQuote],
  ])('%s a quote removes its saved PDF', async (_name, createThunk) => {
    const fixture = await createQuoteFixture();
    const {dispatch, saveChanges, device, boat, quoteId} = fixture;
    const path = `${getPdfDirectory(device.files, boat.id)}/${quoteId}/a.pdf`;
    device.files.putFile(path, 'PDF');
    dispatch(createThunk(quoteId, addBoat(fixture).boat.id));
    await saveChanges();
    expect(device.files.contents.has(path)).toBe(false);
  });

  test('the list hides the quotes of an archived boat', async () => {
    const {dispatch, getState, boat} = await createQuoteFixture();
    dispatch(setBoatArchived(boat.id, true));
    expect(selectListedQuotes(getState())).toEqual([]);
  });
});

describe('lines', () => {
  test('invalid text survives a restart', async () => {
    const {dispatch, saveChanges, device, quoteId, getLineReference} =
      await createQuoteFixture([createLine()]);
    const invalidText = {unitPrice: '1,2,3'};
    dispatch(editLine(getLineReference(0), {invalidText}));
    await saveChanges();
    const {getState} = await createTestStore({device});
    expect(getState().quotes[quoteId].lines).toMatchObject([{invalidText}]);
  });

  test('a catalog price clears only the invalid price text', async () => {
    const {dispatch, getQuote, quoteId, getLineReference} =
      await createQuoteFixture([
        createLine({invalidText: {quantity: '2.5', unitPrice: '1,2,3'}}),
      ]);
    const partId = unwrapResult(dispatch(addPart(createPartDraft())));
    dispatch(
      priceLinesFromParts(quoteId, {[getLineReference(0).lineId]: partId}),
    );
    expect(getQuote().lines[0].invalidText).toEqual({quantity: '2.5'});
  });

  test('a restored line returns to its index', async () => {
    const {dispatch, getQuote, getLineReference} = await createQuoteFixture(
      ['A', 'B', 'C'].map(description => createLine({description})),
    );
    const quote = getQuote();
    dispatch(removeLine(getLineReference(1)));
    dispatch(restoreLine(quote, quote.lines[1].id));
    expect(getQuote()).toEqual(quote);
  });

  test('a line restored after a currency change is not relabeled', async () => {
    const {dispatch, getQuote, quoteId, getLineReference} =
      await createQuoteFixture([createLine({unitPrice: '7.00'})]);
    const quote = getQuote();
    dispatch(removeLine(getLineReference(0)));
    dispatch(setQuoteCurrency(quoteId, 'EUR', 'reprice'));
    dispatch(restoreLine(quote, quote.lines[0].id));
    expect(getQuote().lines).toMatchObject([
      {unitPrice: undefined, foreignPrice: {amount: '7.00', currency: 'GBP'}},
    ]);
  });
});

describe('limits', () => {
  // Each of these characters takes 3 bytes in UTF-8.
  const createText = length => '帆'.repeat(length);
  const invalidText = createText(QUOTE_LIMITS.invalidTextLength);
  const largestLines = Array(QUOTE_LIMITS.lineCount).fill({
    description: createText(QUOTE_LIMITS.lineTextLength),
    note: createText(QUOTE_LIMITS.lineTextLength),
    quantity: 9999,
    unitPrice: '999999998.9999',
    supplier: createText(TEXT_LIMITS.name),
    foreignPrice: {amount: '999999998.9999', currency: 'EUR'},
    cut: {length: toLength('51 ft 6 in'), priceUnit: 'ft'},
    spec: {kind: 'lower', material: 'wire1x19', size: toDiameter('5/16')},
    invalidText: {
      quantity: invalidText,
      unitPrice: invalidText,
      length: invalidText,
    },
  });

  test('a full quote refuses another line', async () => {
    const {dispatch, quoteId} = await createQuoteFixture(largestLines);
    expect(dispatch(addLine(quoteId, createLine())).error).toBe('tooManyLines');
  });

  test('a quote past the limit is refused', async () => {
    const {dispatch, getQuote} = await createQuoteFixture();
    for (let count = 1; count < QUOTE_LIMITS.quoteCount; count++) {
      unwrapResult(dispatch(createQuote(getQuote())));
    }
    expect(dispatch(createQuote(getQuote())).error).toBe('tooManyQuotes');
  });

  test('backup validation accepts the largest quote', async () => {
    const {getQuote} = await createQuoteFixture(largestLines);
    expect(v.safeParse(quoteSchema, getQuote()).issues).toBeUndefined();
  });

  test('a storage row of the largest quotes is below 2 MB', async () => {
    const {getQuote} = await createQuoteFixture(largestLines);
    const quotesPerRow = Math.ceil(
      QUOTE_LIMITS.quoteCount / ROW_KEYS.quotes.length,
    );
    expect(
      Buffer.byteLength(JSON.stringify(getQuote())) * quotesPerRow,
    ).toBeLessThan(2_000_000);
  });
});
