import {memo} from 'react';
import {diagramMessages} from '../../documents/diagram/diagramText';
import type {Id} from '../../domain/records/common';
import type {ComponentStatus} from '../../domain/rigStatus';
import {useFormatter} from '../../helpers/services';
import {
  formatComponentName,
  type NamingContext,
} from '../../i18n/componentNames';
import {
  formatLatestRating,
  formatLifeWithWarning,
  formatStatusWord,
} from '../../i18n/statusText';
import {Badge} from '../Badge';
import {ListRow} from '../ListRow';
import {ConditionBadge} from './ConditionBadge';
import {LifeLabel} from './LifeLabel';

interface ComponentRowProps {
  status: ComponentStatus;
  rig: NamingContext;
  /** Shows only the label, for a fitting listed under its stay. */
  isNested?: boolean;
  /** True when an unfinished inspection names it in a defect. */
  hasPendingDefect?: boolean;
  onSelect: (componentId: Id) => void;
}

export const ComponentRow = memo(
  ({status, rig, isNested, hasPendingDefect, onSelect}: ComponentRowProps) => {
    const formatter = useFormatter();
    const {component, condition, life, latestRating} = status;
    const name = formatComponentName(formatter, component, rig);
    const statusWord = formatStatusWord(formatter, status);
    const pendingText = formatter.formatText(diagramMessages.pending);
    return (
      <ListRow
        title={isNested ? component.label : name}
        description={
          latestRating && formatLatestRating(formatter, latestRating)
        }
        accessibilityLabel={[
          name,
          statusWord,
          formatLifeWithWarning(formatter, life),
          ...(hasPendingDefect ? [pendingText] : []),
        ].join(', ')}
        trailing={<ConditionBadge condition={condition} label={statusWord} />}
        onPress={() => onSelect(component.id)}>
        <LifeLabel life={life} />
        {hasPendingDefect && (
          <Badge icon="exclamation-circle" label={pendingText} />
        )}
      </ListRow>
    );
  },
);
