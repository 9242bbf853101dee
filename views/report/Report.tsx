import {useMemo, type FC} from 'react';
import {BoatDetailsLink} from '../../components/document-preview/BoatDetailsLink';
import {DocumentScreen} from '../../components/document-preview/DocumentScreen';
import type {ScreenParams} from '../../device/ports/screens';
import {createInspectionDocument} from '../../documents/reports/inspectionDocument';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {titleMessages} from '../../i18n/commonMessages';
import {useStoreSelector} from '../../store/hooks';
import {
  selectAddendum,
  selectInspectionReport,
} from '../../store/reports/inspectionReport';
import {messages} from './messages';

export const Report: FC<ScreenParams['Report']> = ({inspectionId}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const {openScreen} = useNavigation();
  const report = useStoreSelector(state =>
    selectInspectionReport(state, inspectionId),
  );
  const addendum = useStoreSelector(state =>
    selectAddendum(state, inspectionId),
  );
  const document = useMemo(
    () =>
      report &&
      addendum &&
      createInspectionDocument(formatter, report, addendum),
    [addendum, formatter, report],
  );

  return (
    <DocumentScreen
      title={formatText(messages.title)}
      document={document}
      actions={[
        {
          label: formatText(titleMessages.addCorrection),
          onPress: () => openScreen('Correction', {inspectionId}),
        },
      ]}>
      {addendum && (
        <BoatDetailsLink boat={addendum.boat} inspectionId={inspectionId} />
      )}
    </DocumentScreen>
  );
};
