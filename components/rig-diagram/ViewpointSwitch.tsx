import type {FC} from 'react';
import {diagramMessages} from '../../documents/diagram/diagramText';
import type {Viewpoint} from '../../domain/diagram/types';
import {useFormatter} from '../../helpers/services';
import {formatMastName} from '../../i18n/componentNames';
import {RadioControl} from '../forms/RadioControl';
import {Stack} from '../layout/Stack';
import {messages} from './messages';

interface ViewpointSwitchProps {
  viewpoints: readonly Viewpoint[];
  value: Viewpoint;
  onChange: (viewpoint: Viewpoint | undefined) => void;
}

export const ViewpointSwitch: FC<ViewpointSwitchProps> = ({
  viewpoints,
  value,
  onChange,
}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const filterByDirection = (isAstern: boolean): Viewpoint[] =>
    viewpoints.filter(({kind}) => (kind === 'astern') === isAstern);
  const siblings = filterByDirection(value.kind === 'astern');

  const changeDirection = (isAstern: boolean): void => {
    const candidates = filterByDirection(isAstern);
    onChange(candidates.find(({mast}) => mast === value.mast) ?? candidates[0]);
  };

  return (
    <Stack gap="sm">
      <RadioControl
        isLabelHidden
        label={formatText(messages.view)}
        options={[
          {value: false, label: formatText(diagramMessages.side)},
          {value: true, label: formatText(diagramMessages.astern)},
        ]}
        value={value.kind === 'astern'}
        onChange={changeDirection}
      />
      {siblings.length > 1 && (
        <RadioControl
          isLabelHidden
          label={formatText(messages.mast)}
          options={siblings.map(({mast}, index) => ({
            value: index,
            label: mast
              ? formatMastName(formatter, mast)
              : formatText(messages.wholeBoat),
          }))}
          value={siblings.indexOf(value)}
          onChange={index => onChange(siblings[index])}
        />
      )}
    </Stack>
  );
};
