import type {FC} from 'react';
import type {Dimension} from '../../domain/records/common';
import type {Component} from '../../domain/records/component';
import {useFormatter} from '../../helpers/services';
import {formatDiameterChange} from '../../i18n/diameterText';
import {selectLastDiameters} from '../../store/tension/diameters';
import {useStoreSelector} from '../../store/hooks';
import {Typography} from '../Typography';
import {tensionMessages} from './messages';

interface DiameterChangeProps {
  component: Component;
  measured?: Dimension;
}

/** The stay's nominal size and last measurement, each compared with `measured`. */
export const DiameterChange: FC<DiameterChangeProps> = ({
  component,
  measured,
}) => {
  const formatter = useFormatter();
  const {formatText, formatDate} = formatter;
  const last = useStoreSelector(
    state => selectLastDiameters(state, component.boatId)[component.id],
  );
  const variant = measured ? 'label' : 'secondary';

  return (
    <>
      {component.diameter ? (
        <Typography variant={variant}>
          {measured
            ? formatDiameterChange(
                formatter,
                measured,
                component.diameter,
                'nominal',
              )
            : formatText(tensionMessages.nominalDiameter, {
                size: component.diameter.text,
              })}
        </Typography>
      ) : (
        <Typography variant="secondary">
          {formatText(tensionMessages.noNominalDiameter)}
        </Typography>
      )}
      {last && (
        <Typography variant={variant}>
          {measured
            ? formatDiameterChange(
                formatter,
                measured,
                last.diameter,
                'previous',
              )
            : formatText(tensionMessages.lastDiameter, {
                size: last.diameter.text,
                date: formatDate(last.measuredAt),
              })}
        </Typography>
      )}
    </>
  );
};
