import {FormikProvider} from 'formik';
import {useMemo, useState, type FC} from 'react';
import {CalendarDateField} from '../../components/forms/CalendarDateField';
import {FormFooter} from '../../components/forms/FormFooter';
import {useCalendarDateFormat} from '../../components/forms/inputFormats';
import {Columns} from '../../components/layout/Columns';
import {PageScroll} from '../../components/layout/PageScroll';
import {PageSection} from '../../components/layout/PageSection';
import {Screen} from '../../components/layout/Screen';
import {Notice} from '../../components/Notice';
import {tensionMessages} from '../../components/tension/messages';
import {
  GaugeNameField,
  RetunedField,
  TensionUnitField,
} from '../../components/tension/ReadingOptionFields';
import {TensionGridField} from '../../components/tension/TensionGridField';
import {Typography} from '../../components/Typography';
import {isStay} from '../../domain/componentKinds';
import type {Rig} from '../../domain/records/inspection';
import {useFormatter} from '../../helpers/services';
import {useStoreSelector} from '../../store/hooks';
import {selectSheetDraft} from '../../store/tension/tensionDrafts';
import {messages} from './messages';
import {useLeaveSheet} from './useLeaveSheet';
import {useSheetForm} from './useSheetForm';

export const SheetForm: FC<{rig: Rig}> = ({rig}) => {
  const {formatText} = useFormatter();
  const dateFormat = useCalendarDateFormat();
  const stays = useMemo(() => rig.components.filter(isStay), [rig]);
  // The form owns the text, so only the draft's creation or removal renders again.
  const draft = useStoreSelector(
    state => selectSheetDraft(state, rig.boat.id),
    (left, right) => left?.id === right?.id,
  );
  const [isRestored] = useState(draft !== undefined);
  const form = useSheetForm(rig, stays, draft);
  const cancelSheet = useLeaveSheet(rig.boat.id, draft !== undefined);
  const readingsError = form.getFieldMeta('textByComponentId').error;

  return (
    <FormikProvider value={form}>
      <Screen
        title={formatText(tensionMessages.tensionSheet)}
        subtitle={rig.boat.name}
        footer={<FormFooter error={readingsError} onCancel={cancelSheet} />}>
        <PageScroll>
          {isRestored && <Notice text={formatText(messages.restored)} />}
          <Columns>
            <CalendarDateField
              name="dateText"
              label={formatText(tensionMessages.date)}
              required
            />
            <GaugeNameField />
          </Columns>
          <TensionUnitField />
          <RetunedField />
          <PageSection title={formatText(messages.readings)} gap="md">
            <TensionGridField
              rig={rig}
              components={stays}
              date={dateFormat.getOptionalValue(form.values.dateText)}
              autoFocus={!isRestored}
            />
            <Typography variant="secondary">
              {formatText(messages.skipHelp)}
            </Typography>
          </PageSection>
        </PageScroll>
      </Screen>
    </FormikProvider>
  );
};
