import type {FC} from 'react';
import {Stack} from '../../components/layout/Stack';
import {Notice} from '../../components/Notice';
import {RatingBadge} from '../../components/ratings/RatingBadge';
import {Typography} from '../../components/Typography';
import {isDefect, isRating} from '../../domain/condition';
import type {OpenFinding} from '../../domain/inspections/findings';
import {isForAbsentParts} from '../../domain/inspections/itemScope';
import {getNumberedTitle} from '../../domain/itemTitle';
import type {Component} from '../../domain/records/component';
import type {ItemRating} from '../../domain/records/inspection';
import {useFormatter} from '../../helpers/services';
import {formatCoverage} from './coverageText';
import type {ItemProps} from './inspectionRun';
import {messages} from './messages';

// An item pasted from an insurer's form can be a whole paragraph.
const LONG_TITLE_LENGTH = 70;

interface ItemHeadingProps extends ItemProps {
  components: readonly Component[];
  findings: readonly OpenFinding[];
  rating: ItemRating | undefined;
}

export const ItemHeading: FC<ItemHeadingProps> = ({
  run,
  item,
  components,
  findings,
  rating,
}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const scope = isForAbsentParts(item, components)
    ? formatText(messages.noComponents)
    : formatCoverage(formatter, run, components, findings);
  return (
    <Stack>
      <Stack gap="xs">
        {item.section !== '' && (
          <Typography variant="label">{item.section}</Typography>
        )}
        <Typography
          variant={item.title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}>
          {getNumberedTitle(item)}
        </Typography>
        {scope !== '' && !isDefect(rating) && (
          <Typography variant="secondary">{scope}</Typography>
        )}
        {rating && !isRating(rating) && <RatingBadge rating={rating} />}
      </Stack>
      {item.safetyNote ? (
        <Notice
          tone="alert"
          title={formatText(messages.safetyTitle)}
          text={item.safetyNote}
        />
      ) : null}
    </Stack>
  );
};
