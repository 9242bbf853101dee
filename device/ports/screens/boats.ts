import type {Id} from '../../../domain/records/common';
import type {NoParams} from './params';

export interface BoatsScreenParams {
  BoatSetup: {boatId?: Id};
  BoatSwitcher: NoParams;
}
