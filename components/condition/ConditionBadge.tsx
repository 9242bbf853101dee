import type {FC} from 'react';
import type {Condition} from '../../domain/condition';
import {useFormatter} from '../../helpers/services';
import {useColors} from '../../helpers/theme';
import {conditionMessages} from '../../i18n/vocabulary';
import {Badge} from '../Badge';
import type {IconName} from '../icons/Icon';

export const CONDITION_ICONS: Record<Condition, IconName> = {
  good: 'check-circle',
  fair: 'warning',
  poor: 'close-square',
  unrated: 'minus-circle',
};

interface ConditionBadgeProps {
  condition: Condition;
  /** Replaces the condition's own word, as `Fail` or `Overdue` does. */
  label?: string;
}

export const ConditionBadge: FC<ConditionBadgeProps> = ({condition, label}) => {
  const {formatText} = useFormatter();
  const colors = useColors();
  return (
    <Badge
      icon={CONDITION_ICONS[condition]}
      label={label ?? formatText(conditionMessages[condition])}
      colors={colors.condition[condition]}
    />
  );
};
