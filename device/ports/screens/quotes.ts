import type {Id} from '../../../domain/records/common';
import type {NoParams} from './params';

export interface QuotesScreenParams {
  Parts: NoParams;
  Due: {boatId: Id};
  QuoteReplacements: {boatId: Id};
}
