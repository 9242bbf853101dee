import type {FC} from 'react';
import {RERATE_REASONS, type Rating} from '../../domain/records/inspection';
import {useFormatter} from '../../helpers/services';
import {formatRating, inspectionMessages} from '../../i18n/inspectionText';
import {reasonMessages} from '../../i18n/vocabulary';
import {createOptions} from '../forms/option';
import {RadioField} from '../forms/RadioField';

/** The form's `reason` value: why `defect` no longer applies. */
export const ReasonField: FC<{defect: Rating}> = ({defect}) => {
  const formatter = useFormatter();
  return (
    <RadioField
      required
      name="reason"
      label={formatter.formatText(inspectionMessages.reason, {
        rating: formatRating(formatter, defect),
      })}
      options={createOptions(formatter, RERATE_REASONS, reasonMessages)}
    />
  );
};
