import {useFormikContext} from 'formik';
import {useMemo, type FC} from 'react';
import {CheckboxField} from '../../components/forms/CheckboxField';
import {Stack} from '../../components/layout/Stack';
import {listApplicableComponents} from '../../domain/componentKinds';
import type {InspectionReport} from '../../domain/reports/types';
import {useFormatter} from '../../helpers/services';
import {formatComponentName} from '../../i18n/componentNames';
import {formatLatestRating} from '../../i18n/statusText';
import {selectOpenFindings} from '../../store/inspections/findings';
import {useStoreSelector} from '../../store/hooks';
import {selectRig} from '../../store/rig/rig';
import type {CorrectionValues} from './correctionValues';
import {messages} from './messages';
import {PickerField} from './PickerField';

const RerateTargetField: FC<{report: InspectionReport; itemId: string}> = ({
  report,
  itemId,
}) => {
  const formatter = useFormatter();
  const {boatId} = report.inspection;
  const rig = useStoreSelector(state => selectRig(state, boatId));
  const latestRatings = useStoreSelector(state => state.latestRatings);
  const openFindings = useStoreSelector(state =>
    selectOpenFindings(state, boatId),
  );

  // The likeliest first: open findings, then the item's components, then the rest.
  const options = useMemo(() => {
    if (!rig) {
      return [];
    }
    const item = report.template.items.find(({id}) => id === itemId);
    const components = new Set([
      ...openFindings.flatMap(finding =>
        finding.type === 'component' ? finding.component : [],
      ),
      ...(item ? listApplicableComponents(item, rig.components) : []),
      ...rig.components,
    ]);
    return [
      ...openFindings
        .filter(finding => finding.type === 'boat')
        .map(finding => ({
          value: finding.id,
          label: finding.description,
          description: formatLatestRating(formatter, finding),
        })),
      ...[...components].map(component => ({
        value: component.id,
        label: formatComponentName(formatter, component, rig),
        description: formatLatestRating(formatter, latestRatings[component.id]),
      })),
    ];
  }, [formatter, itemId, latestRatings, openFindings, report, rig]);

  return (
    <PickerField
      name="rerateTargetId"
      label={formatter.formatText(messages.rerateTarget)}
      hint={formatter.formatText(messages.rerateTargetHint)}
      placeholder={formatter.formatText(messages.chooseTarget)}
      options={options}
      required
    />
  );
};

export const RerateFields: FC<{report: InspectionReport}> = ({report}) => {
  const {formatText} = useFormatter();
  const {values} = useFormikContext<CorrectionValues>();
  return (
    <Stack>
      <CheckboxField
        name="shouldRerate"
        label={formatText(messages.rerate)}
        description={formatText(messages.rerateHint)}
      />
      {values.shouldRerate && (
        <RerateTargetField report={report} itemId={values.itemId} />
      )}
    </Stack>
  );
};
