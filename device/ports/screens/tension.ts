import type {Id} from '../../../domain/records/common';

export interface TensionScreenParams {
  TensionForm: {componentId: Id; readingId?: Id};
  TensionSheet: {boatId: Id};
}
