import type {Id} from '../../../domain/records/common';
import type {NoParams} from './params';

export interface InspectionsScreenParams {
  Inspect: NoParams;
  Runner: {inspectionId: Id};
  RunnerItems: {inspectionId: Id};
  QuickRate: {componentId: Id};
  BoatFinding: {findingId: Id};
}
