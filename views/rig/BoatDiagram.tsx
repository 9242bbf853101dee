import {memo} from 'react';
import {RigDiagram} from '../../components/rig-diagram/RigDiagram';
import type {Rig} from '../../domain/records/inspection';
import {useOpenComponent} from '../../helpers/useOpenComponent';
import {selectPendingDefectComponentIds} from '../../store/inspections/findings';
import {useStoreSelector} from '../../store/hooks';
import {selectConditionsById} from '../../store/rig/rigStatus';

export const BoatDiagram = memo(({rig}: {rig: Rig}) => {
  const openComponent = useOpenComponent();
  const conditionsById = useStoreSelector(state =>
    selectConditionsById(state, rig.boat.id),
  );
  const pendingDefectIds = useStoreSelector(state =>
    selectPendingDefectComponentIds(state, rig.boat.id),
  );
  return (
    <RigDiagram
      rig={rig}
      conditionsById={conditionsById}
      pendingDefectIds={pendingDefectIds}
      onSelectComponent={openComponent}
    />
  );
});
