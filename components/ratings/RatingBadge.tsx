import type {FC} from 'react';
import {getRatingCondition} from '../../domain/condition';
import type {ChecklistTemplate} from '../../domain/records/checklist';
import type {ItemRating} from '../../domain/records/inspection';
import {useFormatter} from '../../helpers/services';
import {formatRating} from '../../i18n/inspectionText';
import {ConditionBadge} from '../condition/ConditionBadge';

interface RatingBadgeProps {
  rating: ItemRating;
  /** Supplies an insurer's own rating words. */
  template?: ChecklistTemplate;
}

export const RatingBadge: FC<RatingBadgeProps> = ({rating, template}) => (
  <ConditionBadge
    condition={getRatingCondition(rating)}
    label={formatRating(useFormatter(), rating, template)}
  />
);
