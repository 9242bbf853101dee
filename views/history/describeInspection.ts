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
  rig: Rig,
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
  const componentIds = answer.componentRatings.map(named => named.componentId);
  const componentNames = rig.components
    .filter(({id}) => componentIds.includes(id))
    .map(component => formatComponentName(formatter, component, rig, 'short'));
  return {
    description: joinDetails([
      date,
      ...componentNames,
      answer.boatDefect?.description,
    ]),
    badges: [createRatingCell(formatter, answer.rating)],
  };
};
