import type {FC} from 'react';
import {SelectionShortcuts} from '../../components/component-selection/SelectionShortcuts';
import {CheckboxControl} from '../../components/forms/CheckboxControl';
import {FieldError} from '../../components/forms/FieldError';
import {useSelectionField} from '../../components/forms/useSelectionField';
import {PageSection} from '../../components/layout/PageSection';
import {Stack} from '../../components/layout/Stack';
import {Notice} from '../../components/Notice';
import type {Rig} from '../../domain/records/inspection';
import {useFormatter} from '../../helpers/services';
import {formatLatestRating} from '../../i18n/statusText';
import {messages} from './messages';
import type {OpenBoatFinding} from './replacementLines';

interface SelectionHeaderProps {
  rig: Rig;
  hasDueComponents: boolean;
  boatFindings: readonly OpenBoatFinding[];
}

export const SelectionHeader: FC<SelectionHeaderProps> = ({
  rig,
  hasDueComponents,
  boatFindings,
}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const {error} = useSelectionField('componentIds');
  const {isSelected, setSelected} = useSelectionField('findingIds');
  return (
    <Stack gap="lg">
      {!hasDueComponents && <Notice text={formatText(messages.nothingDue)} />}
      {error ? <FieldError text={error} /> : null}
      <SelectionShortcuts rig={rig} />
      {boatFindings.length > 0 && (
        <PageSection title={formatText(messages.boatFindings)}>
          {boatFindings.map(finding => (
            <CheckboxControl
              key={finding.id}
              label={finding.description}
              description={formatLatestRating(formatter, finding)}
              checked={isSelected([finding])}
              onChange={checked => setSelected([finding], checked)}
            />
          ))}
        </PageSection>
      )}
    </Stack>
  );
};
