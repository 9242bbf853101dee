import type {Id} from '../../../domain/records/common';
import type {LineReference} from '../../../domain/records/quote';
import type {NoParams} from './params';

export interface QuotesScreenParams {
  Parts: NoParams;
  /** Edits `partId`, or adds a part that starts from one of the sources. */
  PartForm: {partId?: Id; sourcePartId?: Id; sourceLine?: LineReference};
  /** The chosen part prices the line `lineId`, or else becomes a new line. */
  PartPicker: {quoteId: Id; lineId?: Id};
  QuoteEditor: {quoteId: Id};
  QuoteLineForm: {quoteId: Id; isByLength: boolean};
  QuoteCurrency: {quoteId: Id};
  Estimate: {quoteId: Id};
  Due: {boatId: Id};
  /** `recordIds` are ids of components and of findings on the boat. */
  DueList: {boatId: Id; title: string; recordIds: Id[]};
  QuoteReplacements: {boatId: Id};
}
