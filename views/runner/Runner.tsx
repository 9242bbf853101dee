import type {FC} from 'react';
import {
  InvalidFieldsContext,
  useInvalidFields,
} from '../../components/forms/invalidFields';
import {Screen} from '../../components/layout/Screen';
import type {ScreenParams} from '../../device/ports/screens';
import {selectInspectionTemplate} from '../../store/inspections/checklistSnapshots';
import {useStoreSelector} from '../../store/hooks';
import {selectOpenInspection} from '../../store/inspections/openInspections';
import {selectRig} from '../../store/rig/rig';
import {ItemPage} from './ItemPage';
import {SummaryPage} from './SummaryPage';

export const Runner: FC<ScreenParams['Runner']> = ({inspectionId}) => {
  const invalidFields = useInvalidFields();
  const inspection = useStoreSelector(state =>
    selectOpenInspection(state, inspectionId),
  );
  const template = useStoreSelector(state =>
    selectInspectionTemplate(state, inspectionId),
  );
  const rig = useStoreSelector(
    state => inspection && selectRig(state, inspection.boatId),
  );
  if (!inspection || !template || !rig) {
    return <Screen title={template?.name ?? ''} />;
  }
  const run = {inspection, template, rig};
  const item = template.items[inspection.currentItemIndex];
  return (
    <InvalidFieldsContext value={invalidFields}>
      {item ? <ItemPage run={run} item={item} /> : <SummaryPage run={run} />}
    </InvalidFieldsContext>
  );
};
