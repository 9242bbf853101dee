import type {FC} from 'react';
import {ConditionBadge} from '../../components/condition/ConditionBadge';
import {Stack, WrapRow} from '../../components/layout/Stack';
import {Typography} from '../../components/Typography';
import {getRatingCondition} from '../../domain/condition';
import type {ItemCounts} from '../../domain/inspections/itemCounts';
import {RATINGS_BY_SCHEME} from '../../domain/inspections/ratings';
import type {ChecklistTemplate} from '../../domain/records/checklist';
import type {ItemRating} from '../../domain/records/inspection';
import {useFormatter} from '../../helpers/services';
import {
  formatCheckedCount,
  formatRating,
  inspectionMessages,
} from '../../i18n/inspectionText';
import {messages} from './messages';

interface SummaryCountsProps {
  template: ChecklistTemplate;
  counts: ItemCounts;
}

export const SummaryCounts: FC<SummaryCountsProps> = ({template, counts}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const {good, fair, poor} = RATINGS_BY_SCHEME[template.ratingScheme];
  const tallies: {rating: ItemRating; count: number}[] = [
    {rating: poor, count: counts.poor},
    {rating: fair, count: counts.fair},
    {rating: good, count: counts.good},
    {rating: 'na', count: counts.na},
    {rating: 'notChecked', count: counts.notChecked + counts.unanswered},
  ];
  return (
    <Stack gap="sm">
      <Stack gap="xs">
        <Typography variant="label">
          {formatText(inspectionMessages.summary)}
        </Typography>
        <Typography variant="title">
          {formatCheckedCount(formatter, counts)}
        </Typography>
      </Stack>
      <WrapRow>
        {tallies
          .filter(({count}) => count > 0)
          .map(({rating, count}) => (
            <ConditionBadge
              key={rating}
              condition={getRatingCondition(rating)}
              label={formatText(messages.ratingCount, {
                count,
                rating: formatRating(formatter, rating, template),
              })}
            />
          ))}
      </WrapRow>
      <Typography variant="secondary">
        {formatText(messages.permanence)}
      </Typography>
    </Stack>
  );
};
