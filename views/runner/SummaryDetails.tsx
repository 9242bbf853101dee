import type {FC} from 'react';
import {AutosavedText} from '../../components/forms/AutosavedText';
import {createOptions} from '../../components/forms/option';
import {RadioControl} from '../../components/forms/RadioControl';
import {PageSection} from '../../components/layout/PageSection';
import {TEXT_LIMITS} from '../../domain/records/common';
import {
  INSPECTION_METHODS,
  type OpenInspection,
} from '../../domain/records/inspection';
import {useFormatter} from '../../helpers/services';
import {methodMessages} from '../../i18n/vocabulary';
import {useStoreDispatch} from '../../store/hooks';
import {saveInspectionDetails} from '../../store/inspections/editInspection';
import {messages} from './messages';

export const SummaryDetails: FC<{inspection: OpenInspection}> = ({
  inspection,
}) => {
  const dispatch = useStoreDispatch();
  const formatter = useFormatter();
  const {formatText} = formatter;
  return (
    <PageSection title={formatText(messages.detailsTitle)} gap="lg">
      <RadioControl
        label={formatText(messages.method)}
        options={createOptions(formatter, INSPECTION_METHODS, methodMessages)}
        value={inspection.method}
        onChange={method =>
          dispatch(
            saveInspectionDetails(inspection.id, {
              method: method === inspection.method ? undefined : method,
            }),
          )
        }
      />
      <AutosavedText
        label={formatText(messages.inspectorName)}
        autoCapitalize="words"
        initialText={inspection.inspectorName ?? ''}
        limit={TEXT_LIMITS.name}
        onSave={inspectorName =>
          dispatch(saveInspectionDetails(inspection.id, {inspectorName}))
        }
      />
      <AutosavedText
        multiline
        label={formatText(messages.notes)}
        initialText={inspection.notes}
        limit={TEXT_LIMITS.note}
        onSave={notes =>
          dispatch(saveInspectionDetails(inspection.id, {notes}))
        }
      />
    </PageSection>
  );
};
