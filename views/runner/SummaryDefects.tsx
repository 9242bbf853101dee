import type {FC} from 'react';
import {PageSection} from '../../components/layout/PageSection';
import {ListRow} from '../../components/ListRow';
import {RatingBadge} from '../../components/ratings/RatingBadge';
import {isDefect} from '../../domain/condition';
import {getNumberedTitle} from '../../domain/itemTitle';
import type {Table} from '../../domain/records/common';
import type {
  Answer,
  Rating,
  RigSnapshot,
} from '../../domain/records/inspection';
import {useFormatter} from '../../helpers/services';
import {formatComponentName} from '../../i18n/componentNames';
import type {Formatter} from '../../i18n/formatter';
import {joinText} from '../../i18n/joinText';
import {useStoreSelector} from '../../store/hooks';
import type {InspectionRun} from './inspectionRun';
import {messages} from './messages';
import {usePageNavigation} from './usePageNavigation';

interface DefectRow {
  key: string;
  name: string;
  rating: Rating;
}

const listDefectRows = (
  formatter: Formatter,
  {componentRatings, boatDefect}: Answer,
  rigSnapshots: Table<RigSnapshot>,
): DefectRow[] => {
  const rows = componentRatings.flatMap(
    ({componentId, rating, rigSnapshotId}) => {
      const rig = rigSnapshots[rigSnapshotId];
      const component = rig?.components.find(({id}) => id === componentId);
      return rig && component && isDefect(rating)
        ? {
            key: componentId,
            name: formatComponentName(formatter, component, rig),
            rating,
          }
        : [];
    },
  );
  if (boatDefect) {
    const {description, rating} = boatDefect;
    const name = formatter.formatText(messages.boatDefect, {description});
    rows.push({key: 'boat', name, rating});
  }
  return rows;
};

interface SummaryDefectsProps {
  run: InspectionRun;
  answers: readonly Answer[];
}

/** Each row leads back to the page that recorded the defect. */
export const SummaryDefects: FC<SummaryDefectsProps> = ({run, answers}) => {
  const formatter = useFormatter();
  const {showPage} = usePageNavigation(run);
  const rigSnapshots = useStoreSelector(state => state.rigSnapshots);
  const rows = run.template.items.flatMap((item, itemIndex) => {
    const answer = answers.find(({itemId}) => itemId === item.id);
    return answer
      ? listDefectRows(formatter, answer, rigSnapshots).map(defect => (
          <ListRow
            key={`${item.id}/${defect.key}`}
            title={defect.name}
            description={joinText([getNumberedTitle(item), answer.note], ': ')}
            trailing={
              <RatingBadge rating={defect.rating} template={run.template} />
            }
            onPress={() => showPage(itemIndex)}
          />
        ))
      : [];
  });
  return rows.length > 0 ? (
    <PageSection title={formatter.formatText(messages.defectsTitle)}>
      {rows}
    </PageSection>
  ) : null;
};
