import type {Id} from '../../../domain/records/common';
import type {NoParams} from './params';

export interface CoreScreenParams {
  Rig: NoParams;
  Settings: NoParams;
  About: NoParams;
  ComponentDetail: {componentId: Id};
  ComponentForm: {componentId: Id};
  Replace: {boatId: Id; componentId?: Id};
}
