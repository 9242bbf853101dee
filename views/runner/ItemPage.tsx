import {useEffect, useMemo, useRef, type FC} from 'react';
import {AccessibilityInfo, type ScrollView} from 'react-native';
import type {ButtonProps} from '../../components/Button';
import {PageScroll} from '../../components/layout/PageScroll';
import {RatingButtons} from '../../components/ratings/RatingButtons';
import {listApplicableComponents} from '../../domain/componentKinds';
import {isDefectAnswer} from '../../domain/inspections/answerEdits';
import {listItemFindings} from '../../domain/inspections/findings';
import {useFormatter} from '../../helpers/services';
import {commonMessages} from '../../i18n/commonMessages';
import {ratingMessages} from '../../i18n/vocabulary';
import {selectOpenFindings} from '../../store/inspections/findings';
import {useStoreSelector} from '../../store/hooks';
import {CarriedFinding} from './CarriedFinding';
import {DefectPicker} from './DefectPicker';
import type {ItemProps} from './inspectionRun';
import {ItemGuidance} from './ItemGuidance';
import {ItemHeading} from './ItemHeading';
import {ItemMeasurements} from './ItemMeasurements';
import {ItemNotes} from './ItemNotes';
import {messages} from './messages';
import {RunnerFrame} from './RunnerFrame';
import {useItemAnswer} from './useItemAnswer';
import {usePageNavigation} from './usePageNavigation';

export const ItemPage: FC<ItemProps> = ({run, item}) => {
  const {inspection, template, rig} = run;
  const {formatText} = useFormatter();
  const {showPage} = usePageNavigation(run);
  const scrollRef = useRef<ScrollView>(null);
  const components = useMemo(
    () => listApplicableComponents(item, rig.components),
    [item, rig.components],
  );
  const openFindings = useStoreSelector(state =>
    selectOpenFindings(state, rig.boat.id),
  );
  const findings = listItemFindings(openFindings, item);
  const knownDefect =
    findings.find(finding => finding.type === 'boat')?.description ?? '';
  const {answer, selectRating, editDefects} = useItemAnswer(
    {run, item},
    components,
    knownDefect,
  );
  const hasDefect = isDefectAnswer(answer);
  const hasInputsFirst = hasDefect || item.measurement !== undefined;

  // Focus stays on the rating button, so a screen reader would miss the new page.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(item.title);
  }, [item]);

  useEffect(() => {
    if (hasDefect) {
      scrollRef.current?.scrollTo({y: 0, animated: false});
    }
  }, [hasDefect]);

  const notApplicableAction: ButtonProps = {
    label: formatText(ratingMessages.na),
    icon: answer?.rating === 'na' ? 'check' : undefined,
    onPress: () => selectRating('na'),
  };
  // Skip is replaced by Next, so it can never erase an answer.
  const forwardAction: ButtonProps =
    answer && answer.rating !== 'notChecked'
      ? {
          label: formatText(commonMessages.next),
          onPress: () => showPage(inspection.currentItemIndex + 1),
        }
      : {
          label: formatText(messages.skip),
          variant: 'secondary',
          onPress: () => selectRating('notChecked'),
        };

  return (
    <RunnerFrame
      run={run}
      actions={[notApplicableAction, forwardAction]}
      ratingButtons={
        <RatingButtons
          template={template}
          value={answer?.rating}
          onSelect={selectRating}
        />
      }>
      <PageScroll key={item.id} scrollRef={scrollRef}>
        <ItemHeading
          run={run}
          item={item}
          components={components}
          findings={findings}
          rating={answer?.rating}
        />
        {hasDefect && (
          <DefectPicker
            run={run}
            answer={answer}
            components={components}
            knownDefect={knownDefect}
            onChange={editDefects}
          />
        )}
        {findings.map(finding => (
          <CarriedFinding key={finding.id} finding={finding} rig={rig} />
        ))}
        {!hasInputsFirst && <ItemGuidance item={item} />}
        <ItemMeasurements run={run} item={item} components={components} />
        <ItemNotes run={run} item={item} hasDefect={hasDefect} />
        {hasInputsFirst && <ItemGuidance item={item} />}
      </PageScroll>
    </RunnerFrame>
  );
};
