import type {FC} from 'react';
import {AutosavedText} from '../../components/forms/AutosavedText';
import {CheckboxControl} from '../../components/forms/CheckboxControl';
import {
  toggleBoatDefect,
  updateBoatDefect,
} from '../../domain/inspections/answerEdits';
import {TEXT_LIMITS} from '../../domain/records/common';
import {useFormatter} from '../../helpers/services';
import {ConditionPanel} from './ConditionPanel';
import {DefectRatingControl} from './DefectRatingControl';
import type {DefectEditorProps} from './inspectionRun';
import {messages} from './messages';

export interface BoatDefectEditorProps extends DefectEditorProps {
  /** The description of this item's open finding on the boat, or empty. */
  knownDefect: string;
}

/** A defect on no component, which becomes a finding on the boat. */
export const BoatDefectEditor: FC<BoatDefectEditorProps & {label: string}> = ({
  label,
  run,
  answer,
  onChange,
  knownDefect,
}) => {
  const {formatText} = useFormatter();
  const {boatDefect} = answer;
  return (
    <>
      <CheckboxControl
        label={label}
        description={formatText(messages.somewhereElseHint)}
        checked={boatDefect !== undefined}
        onChange={() => onChange(toggleBoatDefect(answer, knownDefect))}
      />
      {boatDefect && (
        <ConditionPanel rating={boatDefect.rating} label={label}>
          {answer.componentRatings.length > 0 && (
            <DefectRatingControl
              name={label}
              template={run.template}
              value={boatDefect.rating}
              onChange={rating => onChange(updateBoatDefect(answer, {rating}))}
            />
          )}
          <AutosavedText
            label={formatText(messages.boatDefectDescription)}
            initialText={boatDefect.description}
            limit={TEXT_LIMITS.note}
            onSave={description =>
              onChange(updateBoatDefect(answer, {description}))
            }
          />
        </ConditionPanel>
      )}
    </>
  );
};
