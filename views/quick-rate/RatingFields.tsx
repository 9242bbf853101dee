import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {FieldFrame} from '../../components/forms/FieldFrame';
import {TextField} from '../../components/forms/TextField';
import {LocationControl} from '../../components/ratings/LocationControl';
import {RatingButtons} from '../../components/ratings/RatingButtons';
import {ReasonField} from '../../components/ratings/ReasonField';
import {isDefect} from '../../domain/condition';
import {QUICK_RATE_TEMPLATE} from '../../domain/inspections/quickRating';
import {isImprovement} from '../../domain/inspections/ratings';
import type {Id} from '../../domain/records/common';
import type {
  DefectLocation,
  Rating,
  RerateReason,
} from '../../domain/records/inspection';
import {useFormatter} from '../../helpers/services';
import {inspectionMessages} from '../../i18n/inspectionText';

export interface QuickRateValues {
  rating: Rating | undefined;
  location: DefectLocation | undefined;
  reason: RerateReason | undefined;
  note: string;
  photoIds: Id[];
}

export const needsReason = (
  defect: Rating | undefined,
  rating: Rating | undefined,
): boolean => rating !== undefined && isImprovement(defect, rating);

export const RatingFields: FC<{defect: Rating | undefined}> = ({defect}) => {
  const {formatText} = useFormatter();
  const {values, errors, touched, setFieldValue} =
    useFormikContext<QuickRateValues>();
  return (
    <>
      <FieldFrame
        required
        label={formatText(inspectionMessages.rating)}
        error={touched.rating ? errors.rating : undefined}>
        <RatingButtons
          template={QUICK_RATE_TEMPLATE}
          value={values.rating}
          onSelect={rating => setFieldValue('rating', rating)}
        />
      </FieldFrame>
      {defect && needsReason(defect, values.rating) && (
        <ReasonField defect={defect} />
      )}
      {isDefect(values.rating) && (
        <LocationControl
          value={values.location}
          onChange={location => setFieldValue('location', location)}
        />
      )}
      <TextField
        multiline
        name="note"
        label={formatText(inspectionMessages.note)}
      />
    </>
  );
};
