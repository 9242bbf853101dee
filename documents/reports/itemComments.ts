import {listApplicableComponents} from '../../domain/componentKinds';
import {isDefect} from '../../domain/condition';
import type {ChecklistItem} from '../../domain/records/checklist';
import type {Answer} from '../../domain/records/inspection';
import type {InspectionReport, ListedFinding} from '../../domain/reports/types';
import {formatComponentCounts} from '../../i18n/componentCounts';
import {createMessages} from '../../i18n/createMessages';
import type {Formatter} from '../../i18n/formatter';
import {formatRating} from '../../i18n/inspectionText';
import {joinText} from '../../i18n/joinText';
import {reasonMessages} from '../../i18n/vocabulary';
import type {Cell} from '../model';
import {findReportComponent, formatSubject} from './reportText';

const messages = createMessages('reportComments', {
  rating: '{rating}: {subject}',
  defect: '{rating}: {subject} (finding\u00a0{number})',
  rerating: '{rating}: {subject} ({reason})',
  stillOpen: 'Still {rating}: {subject} (finding\u00a0{number})',
  revision: 'First rated {rating}, then changed: {reason}',
});

const listRatingLines = (
  formatter: Formatter,
  report: InspectionReport,
  {itemId, componentRatings, boatDefect}: Answer,
): string[] => {
  const {formatText} = formatter;
  const boatRatings = boatDefect
    ? [{...boatDefect, componentId: undefined, reason: undefined}]
    : [];
  return [...componentRatings, ...boatRatings].map(named => {
    const values = {
      rating: formatRating(formatter, named.rating, report.template),
      subject: formatSubject(formatter, report, named, 'short'),
    };
    if (isDefect(named.rating)) {
      const index = report.findings.findIndex(
        ({origin, componentId, itemIds}) =>
          origin === 'current' &&
          componentId === named.componentId &&
          itemIds.includes(itemId),
      );
      return formatText(messages.defect, {...values, number: index + 1});
    }
    const reason = named.reason && formatText(reasonMessages[named.reason]);
    return reason
      ? formatText(messages.rerating, {...values, reason: reason.toLowerCase()})
      : formatText(messages.rating, values);
  });
};

/** A Good on the item does not cover these, so its row must name them. */
const listStillOpenLines = (
  formatter: Formatter,
  report: InspectionReport,
  item: ChecklistItem,
): string[] => {
  const isRelevant = ({componentId, itemIds}: ListedFinding): boolean => {
    const match = findReportComponent(report, componentId);
    return match
      ? listApplicableComponents(item, [match.component]).length > 0
      : itemIds.includes(item.id);
  };
  return report.findings.flatMap((finding, index) =>
    finding.origin === 'otherInspection' && isRelevant(finding)
      ? formatter.formatText(messages.stillOpen, {
          rating: formatRating(formatter, finding.rating),
          subject: formatSubject(formatter, report, finding, 'short'),
          number: index + 1,
        })
      : [],
  );
};

/** `Good: 10 turnbuckles`, for the components that were not named one by one. */
const formatCoverage = (
  formatter: Formatter,
  report: InspectionReport,
  {itemId}: Answer,
): string | undefined => {
  const results = report.results.filter(
    result => result.itemId === itemId && !result.isNamed,
  );
  const components = results.flatMap(
    ({componentId}) =>
      findReportComponent(report, componentId)?.component ?? [],
  );
  return (
    results[0] &&
    formatter.formatText(messages.rating, {
      rating: formatRating(formatter, results[0].rating, report.template),
      subject: formatComponentCounts(formatter, components),
    })
  );
};

export const createCommentCell = (
  formatter: Formatter,
  report: InspectionReport,
  item: ChecklistItem,
  answer: Answer,
): Cell => {
  const {formatText} = formatter;
  const {revision} = answer;
  const stillOpenLines = listStillOpenLines(formatter, report, item);
  return {
    isStrong: stillOpenLines.length > 0 || isDefect(answer.rating),
    text: joinText(
      [
        ...listRatingLines(formatter, report, answer),
        revision &&
          formatText(messages.revision, {
            rating: formatRating(
              formatter,
              revision.previousRating,
              report.template,
            ),
            reason: formatText(reasonMessages[revision.reason]).toLowerCase(),
          }),
        answer.note,
        ...stillOpenLines,
      ],
      '\n',
    ),
    detail: formatCoverage(formatter, report, answer),
  };
};
