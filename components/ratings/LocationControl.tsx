import type {FC} from 'react';
import {
  DEFECT_LOCATIONS,
  type DefectLocation,
} from '../../domain/records/inspection';
import {useFormatter} from '../../helpers/services';
import {inspectionMessages} from '../../i18n/inspectionText';
import {locationMessages} from '../../i18n/vocabulary';
import {createOptions} from '../forms/option';
import {RadioControl} from '../forms/RadioControl';

interface LocationControlProps {
  value: DefectLocation | undefined;
  onChange: (location: DefectLocation | undefined) => void;
}

/** Optional: tapping the selected location clears it. */
export const LocationControl: FC<LocationControlProps> = ({
  value,
  onChange,
}) => {
  const formatter = useFormatter();
  return (
    <RadioControl
      label={formatter.formatText(inspectionMessages.location)}
      options={createOptions(formatter, DEFECT_LOCATIONS, locationMessages)}
      value={value}
      onChange={location => onChange(location === value ? undefined : location)}
    />
  );
};
