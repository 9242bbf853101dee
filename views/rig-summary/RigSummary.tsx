import {useMemo, type FC} from 'react';
import {BoatDetailsLink} from '../../components/document-preview/BoatDetailsLink';
import {DocumentScreen} from '../../components/document-preview/DocumentScreen';
import type {ScreenParams} from '../../device/ports/screens';
import {createRigSummaryDocument} from '../../documents/reports/rigSummaryDocument';
import {useFormatter} from '../../helpers/services';
import {titleMessages} from '../../i18n/commonMessages';
import {useStoreSelector} from '../../store/hooks';
import {selectRigSummaryReport} from '../../store/reports/rigSummary';

export const RigSummary: FC<ScreenParams['RigSummary']> = ({boatId}) => {
  const formatter = useFormatter();
  const report = useStoreSelector(state =>
    selectRigSummaryReport(state, boatId),
  );
  const document = useMemo(
    () => report && createRigSummaryDocument(formatter, report),
    [formatter, report],
  );
  return (
    <DocumentScreen
      title={formatter.formatText(titleMessages.rigSummary)}
      document={document}>
      {report && <BoatDetailsLink boat={report.rig.boat} />}
    </DocumentScreen>
  );
};
