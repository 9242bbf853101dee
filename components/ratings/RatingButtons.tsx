import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {getRatingCondition} from '../../domain/condition';
import {RATINGS_BY_SCHEME} from '../../domain/inspections/ratings';
import type {ChecklistTemplate} from '../../domain/records/checklist';
import type {ItemRating, Rating} from '../../domain/records/inspection';
import {useFormatter} from '../../helpers/services';
import {CORNER_RADIUS, SPACING, useColors} from '../../helpers/theme';
import {useIsCompactLayout} from '../../helpers/useIsCompactLayout';
import {formatRating, inspectionMessages} from '../../i18n/inspectionText';
import {CONDITION_ICONS} from '../condition/ConditionBadge';
import {Icon} from '../icons/Icon';
import {WrapRow} from '../layout/Stack';
import {Touchable} from '../Touchable';
import {Typography} from '../Typography';

// A longer word, such as Attention, goes under its icon to keep the row on one line.
const MAX_INLINE_LABEL_LENGTH = 4;

const styles = StyleSheet.create({
  row: {alignItems: 'stretch'},
  button: {
    alignItems: 'center',
    borderRadius: CORNER_RADIUS,
    borderWidth: 2,
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    gap: 6,
    justifyContent: 'center',
    minHeight: 60,
    minWidth: '30%',
    padding: SPACING.xs,
  },
  stackedButton: {flexDirection: 'column', gap: 0},
  label: {flexShrink: 1, fontSize: 18},
  stackedLabel: {fontSize: 15, textAlign: 'center'},
});

interface RatingButtonsProps {
  template: ChecklistTemplate;
  value: ItemRating | undefined;
  /** Also called for the rating that is already selected. */
  onSelect: (rating: Rating) => void;
}

export const RatingButtons: FC<RatingButtonsProps> = ({
  template,
  value,
  onSelect,
}) => {
  const formatter = useFormatter();
  const colors = useColors();
  const ratings = Object.values(RATINGS_BY_SCHEME[template.ratingScheme]);
  const isCompact = useIsCompactLayout();
  const isStacked =
    isCompact ||
    ratings.some(
      rating =>
        formatRating(formatter, rating, template).length >
        MAX_INLINE_LABEL_LENGTH,
    );
  return (
    <WrapRow
      role="radiogroup"
      aria-label={formatter.formatText(inspectionMessages.rating)}
      style={styles.row}>
      {ratings.map(rating => {
        const condition = getRatingCondition(rating);
        const {solid, onSolid, tint, text} = colors.condition[condition];
        const isSelected = rating === value;
        const color = isSelected ? onSolid : text;
        return (
          <Touchable
            key={rating}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(rating)}
            style={[
              styles.button,
              isStacked && styles.stackedButton,
              {backgroundColor: isSelected ? solid : tint, borderColor: solid},
            ]}>
            <Icon name={CONDITION_ICONS[condition]} color={color} />
            <Typography
              variant="strong"
              color={color}
              style={isStacked ? styles.stackedLabel : styles.label}>
              {formatRating(formatter, rating, template)}
            </Typography>
          </Touchable>
        );
      })}
    </WrapRow>
  );
};
