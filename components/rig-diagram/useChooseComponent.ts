import type {Id} from '../../domain/records/common';
import type {Component} from '../../domain/records/component';
import {useFormatter} from '../../helpers/services';
import {useAskChoice} from '../../helpers/useAskChoice';
import {formatComponentName} from '../../i18n/componentNames';
import {messages} from './messages';
import {
  appendStatus,
  needsAttention,
  type RigConditions,
} from './rigConditions';

type ChooseComponent = (
  components: readonly Component[],
) => Promise<Id | undefined>;

/**
 * Resolves a tap on a line or marker that stands for several components. A sole
 * defect is what its color showed. Otherwise the owner is asked.
 */
export const useChooseComponent = (
  conditions: RigConditions,
): ChooseComponent => {
  const formatter = useFormatter();
  const askChoice = useAskChoice();

  return async components => {
    const defects = components.filter(({id}) => needsAttention(id, conditions));
    const candidates = defects.length === 1 ? defects : components;
    if (candidates.length <= 1) {
      return candidates[0]?.id;
    }
    return askChoice({
      title: formatter.formatText(messages.whichOne),
      options: candidates.map(component => ({
        value: component.id,
        label: appendStatus(
          formatter,
          formatComponentName(formatter, component, conditions.rig, 'short'),
          [component],
          conditions,
        ),
      })),
    });
  };
};
