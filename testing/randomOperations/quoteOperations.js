import {CURRENCY_CHANGE_MODES} from '../../domain/quotes/linePricing';
import {addPart, deletePart} from '../../store/quotes/partEditing';
import {
  createQuote,
  deleteQuote,
  moveQuote,
  setQuoteCurrency,
} from '../../store/quotes/quoteEditing';
import {
  addLine,
  addPartLine,
  editLine,
  removeLine,
} from '../../store/quotes/quoteLines';
import {createLine, createPartDraft, toLength} from '../quotes';
import {pickItem, pickRecord} from './targets';

const pickCurrency = ({flag}) => (flag ? 'GBP' : 'EUR');

const pickQuoteId = operation => pickRecord(operation, 'quotes')?.id;

const pickLine = operation => {
  const quote = pickRecord(operation, 'quotes');
  const line = pickItem(quote?.lines ?? [], operation.itemIndex);
  return {quoteId: quote?.id, lineId: line?.id};
};

export const QUOTE_OPERATIONS = {
  addPart: operation =>
    addPart(
      createPartDraft({
        name: operation.text,
        currency: pickCurrency(operation),
      }),
      pickLine(operation),
    ),
  deletePart: operation => deletePart(pickRecord(operation, 'parts')?.id),
  createOrDuplicateQuote: operation =>
    createQuote({
      lines: [createLine()],
      ...pickRecord(operation, 'quotes'),
      boatId: operation.boatId,
      title: operation.text,
    }),
  moveQuote: operation =>
    moveQuote(pickQuoteId(operation), pickRecord(operation, 'boats').id),
  deleteQuote: operation => deleteQuote(pickQuoteId(operation)),
  setCurrency: operation =>
    setQuoteCurrency(
      pickQuoteId(operation),
      pickCurrency(operation),
      pickItem(CURRENCY_CHANGE_MODES, operation.itemIndex),
    ),
  addPartLine: operation =>
    addPartLine(pickQuoteId(operation), pickRecord(operation, 'parts')?.id),
  addCutLine: operation =>
    addLine(
      pickQuoteId(operation),
      createLine({
        unitPrice: '8.35',
        cut: {length: toLength('12.5 m'), priceUnit: 'm'},
      }),
    ),
  typeInvalidPrice: operation =>
    editLine(pickLine(operation), {invalidText: {unitPrice: operation.text}}),
  removeLine: operation => removeLine(pickLine(operation)),
};
