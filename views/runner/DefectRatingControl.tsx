import type {FC} from 'react';
import {RadioControl} from '../../components/forms/RadioControl';
import {RATINGS_BY_SCHEME} from '../../domain/inspections/ratings';
import type {ChecklistTemplate} from '../../domain/records/checklist';
import type {Rating} from '../../domain/records/inspection';
import {useFormatter} from '../../helpers/services';
import {formatRating} from '../../i18n/inspectionText';
import {messages} from './messages';

interface DefectRatingControlProps {
  /** What has the defect. */
  name: string;
  template: ChecklistTemplate;
  value: Rating;
  onChange: (rating: Rating) => void;
}

export const DefectRatingControl: FC<DefectRatingControlProps> = ({
  name,
  template,
  value,
  onChange,
}) => {
  const formatter = useFormatter();
  const {fair, poor} = RATINGS_BY_SCHEME[template.ratingScheme];
  return (
    <RadioControl
      isLabelHidden
      label={formatter.formatText(messages.ratingOf, {name})}
      options={[fair, poor].map(rating => ({
        value: rating,
        label: formatRating(formatter, rating, template),
      }))}
      value={value}
      onChange={onChange}
    />
  );
};
