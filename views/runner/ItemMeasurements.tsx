import {useMemo, type FC} from 'react';
import {DiameterRows} from '../../components/tension/DiameterRows';
import {TensionRows} from '../../components/tension/TensionRows';
import {isStay} from '../../domain/componentKinds';
import type {Component} from '../../domain/records/component';
import type {ItemProps} from './inspectionRun';
import {GuidanceSection} from './ItemGuidance';

const ROWS_BY_MEASUREMENT = {tension: TensionRows, diameter: DiameterRows};

interface ItemMeasurementsProps extends ItemProps {
  /** The components that the item applies to. */
  components: readonly Component[];
}

export const ItemMeasurements: FC<ItemMeasurementsProps> = ({
  run,
  item,
  components,
}) => {
  const stays = useMemo(() => components.filter(isStay), [components]);
  if (!item.measurement) {
    return null;
  }
  const Rows = ROWS_BY_MEASUREMENT[item.measurement];
  return (
    <>
      <GuidanceSection item={item} field="howTo" />
      {stays.length > 0 && (
        <Rows
          inspectionId={run.inspection.id}
          itemId={item.id}
          components={stays}
        />
      )}
    </>
  );
};
