import type {FC} from 'react';
import {Chip} from '../../../components/forms/Chip';
import {FieldFrame} from '../../../components/forms/FieldFrame';
import {PageSection} from '../../../components/layout/PageSection';
import {WrapRow} from '../../../components/layout/Stack';
import {getMastKey} from '../../../domain/rig/layout';
import {listPlannedSlots} from '../../../domain/rig/plan';
import {listVariations} from '../../../domain/rig/variations';
import {useFormatter} from '../../../helpers/services';
import {messages, variationMessages} from '../messages';
import {formatMastTitle} from '../plannedText';
import type {StepProps} from '../useDraft';
import type {PlanEditor} from '../usePlanEditor';

export const Variations: FC<StepProps & {editor: PlanEditor}> = ({
  draft: {plan, savedRig},
  editor,
}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const slots = listPlannedSlots(plan, savedRig);
  return (
    <PageSection title={formatText(messages.variations)} gap="md">
      {plan.masts.map(mast => {
        const title = formatMastTitle(formatter, mast);
        return (
          <FieldFrame
            key={getMastKey(mast)}
            label={title}
            isLabelHidden={plan.masts.length === 1}>
            <WrapRow role="group" aria-label={title}>
              {listVariations(slots, mast).map(variation => (
                <Chip
                  key={variation.name}
                  role="checkbox"
                  label={formatText(variationMessages[variation.name], {
                    position: mast.position,
                  })}
                  checked={variation.isApplied}
                  onPress={() =>
                    editor.setInclusion(variation.toggledInclusionByKey)
                  }
                />
              ))}
            </WrapRow>
          </FieldFrame>
        );
      })}
    </PageSection>
  );
};
