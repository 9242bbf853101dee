import {QUICK_RATE_TEMPLATE} from '../../domain/inspections/quickRating';
import {createFormatter} from '../../i18n/formatter';
import {replaceComponents} from '../../store/rig/componentEditing';
import {discardInspection} from '../../store/inspections/discardInspection';
import {createInspectionFixture} from '../../testing/inspectionFixture';
import {createDefectAnswer, openInspection} from '../../testing/inspections';
import {describeInspection} from './describeInspection';

test('a kept defect names a component that was replaced before the discard', async () => {
  const {store, boatId, portId} = await createInspectionFixture();
  const answers = {shrouds: createDefectAnswer(portId, 'poor')};
  const inspectionId = openInspection(store, {boatId, answers});
  store.dispatch(replaceComponents(boatId, {componentIds: [portId], note: ''}));
  await store.dispatch(discardInspection(inspectionId, {keepRecords: true}));
  const {inspections, rigSnapshots} = store.getState();

  const {description} = describeInspection(
    createFormatter(store.device.region),
    Object.values(inspections)[0],
    QUICK_RATE_TEMPLATE,
    rigSnapshots,
  );

  expect(description).toBe('15 Jun 2026 · Port D1F');
});
