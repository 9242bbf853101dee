import type {FC} from 'react';
import {Button} from '../../components/Button';
import {PageScroll} from '../../components/layout/PageScroll';
import {PageSection} from '../../components/layout/PageSection';
import {Notice} from '../../components/Notice';
import {findComponentRating} from '../../domain/inspections/answers';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {inspectionMessages} from '../../i18n/inspectionText';
import {
  selectOpenAnswers,
  selectOpenItemCounts,
} from '../../store/inspections/draftAnswers';
import {selectOpenFindings} from '../../store/inspections/findings';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {completeInspection} from '../../store/inspections/completeInspection';
import {selectInvalidMeasurementItemIds} from '../../store/tension/tensionDrafts';
import {CarriedFinding} from './CarriedFinding';
import type {InspectionRun} from './inspectionRun';
import {messages} from './messages';
import {RunnerFrame} from './RunnerFrame';
import {SummaryCounts} from './SummaryCounts';
import {SummaryDefects} from './SummaryDefects';
import {SummaryDetails} from './SummaryDetails';
import {usePageNavigation} from './usePageNavigation';

export const SummaryPage: FC<{run: InspectionRun}> = ({run}) => {
  const {id: inspectionId, boatId} = run.inspection;
  const dispatch = useStoreDispatch();
  const {formatText} = useFormatter();
  const {replaceScreen} = useNavigation();
  const {leavePage, showPage} = usePageNavigation(run);
  const answers = useStoreSelector(state =>
    selectOpenAnswers(state, inspectionId),
  );
  const counts = useStoreSelector(state =>
    selectOpenItemCounts(state, inspectionId),
  );
  const openFindings = useStoreSelector(state =>
    selectOpenFindings(state, boatId),
  );
  const invalidItemIds = useStoreSelector(state =>
    selectInvalidMeasurementItemIds(state, inspectionId),
  );
  const carriedFindings = openFindings.filter(
    finding => !answers.some(answer => findComponentRating(answer, finding.id)),
  );
  const firstUncheckedIndex = run.template.items.findIndex(
    item =>
      !answers.some(
        ({itemId, rating}) => itemId === item.id && rating !== 'notChecked',
      ),
  );

  const completeAndOpenReport = async (): Promise<void> => {
    if (dispatch(completeInspection(inspectionId, {skipRemaining: true})).ok) {
      await replaceScreen('Report', {inspectionId});
    }
  };

  const completeAction = {
    label: formatText(inspectionMessages.complete, {
      unanswered: counts.unanswered,
    }),
    disabled: invalidItemIds.length > 0,
    onPress: () => leavePage(completeAndOpenReport),
  };

  return (
    <RunnerFrame run={run} actions={[completeAction]}>
      <PageScroll>
        {run.template.items.map((item, itemIndex) =>
          invalidItemIds.includes(item.id) ? (
            <Notice
              key={item.id}
              tone="alert"
              title={item.title}
              text={formatText(messages.invalidMeasurement)}>
              <Button
                variant="secondary"
                label={formatText(messages.fixMeasurement)}
                onPress={() => showPage(itemIndex)}
              />
            </Notice>
          ) : null,
        )}
        <SummaryCounts template={run.template} counts={counts} />
        {firstUncheckedIndex >= 0 && (
          <Button
            variant="secondary"
            label={formatText(messages.goToUnchecked)}
            onPress={() => showPage(firstUncheckedIndex)}
          />
        )}
        <SummaryDefects run={run} answers={answers} />
        {carriedFindings.length > 0 && (
          <PageSection title={formatText(messages.stillOpenTitle)} gap="md">
            {carriedFindings.map(finding => (
              <CarriedFinding
                key={finding.id}
                finding={finding}
                rig={run.rig}
              />
            ))}
          </PageSection>
        )}
        <SummaryDetails inspection={run.inspection} />
      </PageScroll>
    </RunnerFrame>
  );
};
