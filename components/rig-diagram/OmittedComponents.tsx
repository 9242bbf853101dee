import type {FC} from 'react';
import {symbolMessages} from '../../documents/diagram/diagramText';
import type {Id} from '../../domain/records/common';
import type {Component} from '../../domain/records/component';
import {useFormatter} from '../../helpers/services';
import {formatComponentName} from '../../i18n/componentNames';
import {Badge} from '../Badge';
import {ConditionBadge} from '../condition/ConditionBadge';
import {PageSection} from '../layout/PageSection';
import {ListRow} from '../ListRow';
import {appendStatus, type RigConditions} from './rigConditions';

interface OmittedComponentsProps extends RigConditions {
  title: string;
  components: readonly Component[];
  onSelectComponent?: (componentId: Id) => void;
}

export const OmittedComponents: FC<OmittedComponentsProps> = ({
  title,
  components,
  onSelectComponent,
  ...conditions
}) => {
  const {rig, conditionsById, pendingDefectIds} = conditions;
  const formatter = useFormatter();
  if (components.length === 0) {
    return null;
  }
  return (
    <PageSection title={title}>
      {components.map(component => {
        const name = formatComponentName(formatter, component, rig);
        const condition = conditionsById[component.id] ?? 'unrated';
        return (
          <ListRow
            key={component.id}
            title={name}
            accessibilityLabel={appendStatus(
              formatter,
              name,
              [component],
              conditions,
            )}
            onPress={
              onSelectComponent && (() => onSelectComponent(component.id))
            }
            trailing={
              <ConditionBadge
                condition={condition}
                label={formatter.formatText(symbolMessages[condition])}
              />
            }>
            {pendingDefectIds?.includes(component.id) && (
              <Badge
                icon="exclamation-circle"
                label={formatter.formatText(symbolMessages.pending)}
              />
            )}
          </ListRow>
        );
      })}
    </PageSection>
  );
};
