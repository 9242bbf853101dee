import {useMemo, type FC} from 'react';
import {FormScreen} from '../../components/forms/FormScreen';
import {TextField} from '../../components/forms/TextField';
import {Screen} from '../../components/layout/Screen';
import {Typography} from '../../components/Typography';
import type {ScreenParams} from '../../device/ports/screens';
import {factMessages} from '../../documents/reports/messages';
import {formatItem} from '../../documents/reports/reportText';
import type {InspectionReport} from '../../domain/reports/types';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter, useShowToast} from '../../helpers/services';
import {titleMessages} from '../../i18n/commonMessages';
import {formatRating} from '../../i18n/inspectionText';
import {addCorrection} from '../../store/inspections/corrections';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectInspectionReport} from '../../store/reports/inspectionReport';
import {
  createCorrectionSchema,
  INITIAL_VALUES,
  type CorrectionValues,
} from './correctionValues';
import {messages} from './messages';
import {MistakenReadingFields} from './MistakenReadingFields';
import {PickerField} from './PickerField';
import {RerateFields} from './RerateFields';

const CorrectionForm: FC<{report: InspectionReport}> = ({report}) => {
  const {inspection, template} = report;
  const formatter = useFormatter();
  const {formatText, formatDate} = formatter;
  const dispatch = useStoreDispatch();
  const showToast = useShowToast();
  const {closeScreen, replaceScreen} = useNavigation();
  const boatFindings = useStoreSelector(state => state.boatFindings);
  const itemOptions = useMemo(
    () => [
      {value: '', label: formatter.formatText(factMessages.wholeInspection)},
      ...inspection.answers.map(({itemId, rating}) => ({
        value: itemId,
        label: formatItem(template, itemId),
        description: formatRating(formatter, rating, template),
      })),
    ],
    [formatter, inspection, template],
  );

  const saveCorrection = async (values: CorrectionValues): Promise<void> => {
    const {note, itemId, shouldRerate, rerateTargetId} = values;
    const result = dispatch(
      addCorrection({
        inspectionId: inspection.id,
        itemId: itemId || undefined,
        note: note.trim(),
        mistakenReadingIds: values.hasMistakenReadings
          ? values.mistakenReadingIds
          : [],
      }),
    );
    showToast({
      text: formatText(result.ok ? messages.saved : messages.notSaved),
    });
    if (!result.ok) {
      return;
    }
    if (!shouldRerate) {
      await closeScreen();
    } else if (rerateTargetId in boatFindings) {
      await replaceScreen('BoatFinding', {findingId: rerateTargetId});
    } else {
      await replaceScreen('QuickRate', {componentId: rerateTargetId});
    }
  };

  return (
    <FormScreen
      title={formatText(titleMessages.addCorrection)}
      subtitle={`${template.name}, ${formatDate(report.date)}`}
      initialValues={INITIAL_VALUES}
      schema={createCorrectionSchema(formatter)}
      onSubmit={saveCorrection}>
      <Typography variant="secondary">{formatText(messages.intro)}</Typography>
      <TextField
        name="note"
        label={formatText(messages.note)}
        required
        multiline
        autoFocus
      />
      {template.items.length > 1 && (
        <PickerField
          name="itemId"
          label={formatText(messages.item)}
          options={itemOptions}
        />
      )}
      <RerateFields report={report} />
      {report.readings.length > 0 && <MistakenReadingFields report={report} />}
    </FormScreen>
  );
};

export const Correction: FC<ScreenParams['Correction']> = ({inspectionId}) => {
  const {formatText} = useFormatter();
  const report = useStoreSelector(state =>
    selectInspectionReport(state, inspectionId),
  );
  return report ? (
    <CorrectionForm report={report} />
  ) : (
    <Screen title={formatText(titleMessages.addCorrection)} />
  );
};
