import {
  createRatingCell,
  listDefectCounts,
  type RatingCell,
} from '../../documents/reports/reportText';
import {countItems} from '../../domain/inspections/itemCounts';
import {
  QUICK_RATE_TEMPLATE_ID,
  type ChecklistTemplate,
} from '../../domain/records/checklist';
import type {Table} from '../../domain/records/common';
import type {Inspection, Rig} from '../../domain/records/inspection';
import {formatComponentName} from '../../i18n/componentNames';
import type {Formatter} from '../../i18n/formatter';
import {formatCheckedCount} from '../../i18n/inspectionText';
import {joinDetails} from '../../i18n/joinText';

interface InspectionDescription {
  description: string;
  badges: RatingCell[];
}

/** An all-Good checklist has no green badge: an older finding may still be open. */
export const describeInspection = (
  formatter: Formatter,
  {answers, completedAt}: Inspection,
  template: ChecklistTemplate,
  rigSnapshots: Table<Rig>,
): InspectionDescription => {
  const date = formatter.formatDate(completedAt);
  const [answer] = answers;
  if (template.id !== QUICK_RATE_TEMPLATE_ID || !answer) {
    const counts = countItems(answers);
    return {
      description: `${date} · ${formatCheckedCount(formatter, counts)}`,
      badges: listDefectCounts(formatter, counts, template),
    };
  }
  // A defect kept from a discarded inspection can be on a part replaced since.
  const componentNames = answer.componentRatings.map(
    ({componentId, rigSnapshotId}) => {
      const rig = rigSnapshots[rigSnapshotId];
      const component = rig?.components.find(({id}) => id === componentId);
      return (
        rig &&
        component &&
        formatComponentName(formatter, component, rig, 'short')
      );
    },
  );
  return {
    description: joinDetails([
      date,
      ...componentNames,
      answer.boatDefect?.description,
    ]),
    badges: [createRatingCell(formatter, answer.rating)],
  };
};
