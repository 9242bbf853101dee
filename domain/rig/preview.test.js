import {createBoatPlan} from '../../testing/boats';
import {listPlannedComponents} from './preview';

test.each(['main/backstay/center', 'main/backstay/center/toggle'])(
  'after removing %s, only it is offered for restoring',
  key => {
    const plan = createBoatPlan({inclusionByKey: {[key]: false}});
    const removed = listPlannedComponents(plan).filter(
      ({slot}) => !slot.isIncluded,
    );
    expect(removed.map(({slot}) => slot.key)).toEqual([key]);
  },
);
