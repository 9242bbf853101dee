import type {Id} from '../../../domain/records/common';
import type {ChoiceSheetParams} from './choice';
import type {NoParams} from './params';

export interface CoreScreenParams {
  ChoiceSheet: ChoiceSheetParams;
  Rig: NoParams;
  Settings: NoParams;
  About: NoParams;
  ComponentDetail: {componentId: Id};
  ComponentForm: {componentId: Id};
  InstallDates: {boatId: Id};
  Replace: {boatId: Id; componentId?: Id};
}
