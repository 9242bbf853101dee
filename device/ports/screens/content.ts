import type {Id} from '../../../domain/records/common';
import type {NoParams} from './params';

export interface ContentScreenParams {
  Learn: NoParams;
  Article: {articleId: string};
  InsurerForm: {formId?: Id};
}
