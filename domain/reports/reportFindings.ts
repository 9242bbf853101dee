import {isDefect} from '../condition';
import type {OpenFinding} from '../inspections/findings';
import {compareRatings} from '../inspections/ratings';
import {
  findWorstResult,
  groupByComponent,
  listNamedResults,
} from '../inspections/results';
import type {Id, Timestamp} from '../records/common';
import type {Answer, DefectLocation, Rating} from '../records/inspection';

/** One component's defect, or one defect on the boat, as a report lists it. */
export interface ReportFinding {
  /** Absent for a defect on the boat, which has a `description` instead. */
  componentId?: Id;
  description?: string;
  rating: Rating;
  locations: DefectLocation[];
  notes: string[];
  openedAt: Timestamp;
  ratedAt: Timestamp;
  sourceName: string;
  inspectionId: Id;
  itemIds: string[];
}

type FindingSource = Pick<ReportFinding, 'inspectionId' | 'sourceName'>;

const listDistinct = <TValue>(values: (TValue | undefined)[]): TValue[] => [
  ...new Set(values.flatMap(value => (value ? [value] : []))),
];

const listComponentFindings = (
  answers: readonly Answer[],
  source: FindingSource,
): ReportFinding[] => {
  const defects = answers
    .flatMap(listNamedResults)
    .filter(({rating}) => isDefect(rating));
  return [...groupByComponent(defects)].flatMap(([componentId, results]) => {
    const worst = findWorstResult(results);
    if (!worst) {
      return [];
    }
    return {
      ...source,
      componentId,
      rating: worst.rating,
      locations: listDistinct(results.map(({location}) => location)),
      notes: listDistinct(results.map(({note}) => note)),
      openedAt: worst.ratedAt,
      ratedAt: worst.ratedAt,
      itemIds: results.map(({itemId}) => itemId),
    };
  });
};

const listBoatFindings = (
  answers: readonly Answer[],
  source: FindingSource,
): ReportFinding[] =>
  answers.flatMap(({boatDefect, note, answeredAt, itemId}) =>
    boatDefect
      ? {
          ...source,
          ...boatDefect,
          locations: [],
          notes: listDistinct([note]),
          openedAt: answeredAt,
          ratedAt: answeredAt,
          itemIds: [itemId],
        }
      : [],
  );

/** Every defect that `answers` record. */
export const listAnswerFindings = (
  answers: readonly Answer[],
  source: FindingSource,
): ReportFinding[] => [
  ...listComponentFindings(answers, source),
  ...listBoatFindings(answers, source),
];

export const sortWorstFirst = <TFinding extends ReportFinding>(
  findings: readonly TFinding[],
): TFinding[] =>
  [...findings].sort((left, right) =>
    compareRatings(left.rating, right.rating),
  );

export const toReportFinding = (finding: OpenFinding): ReportFinding => ({
  ...(finding.type === 'component'
    ? {componentId: finding.id, locations: listDistinct([finding.location])}
    : {description: finding.description, locations: []}),
  rating: finding.rating,
  notes: listDistinct([finding.note]),
  openedAt: finding.openedAt,
  ratedAt: finding.ratedAt,
  sourceName: finding.sourceName,
  inspectionId: finding.inspectionId,
  itemIds: [finding.itemId],
});

const isSameFinding = (open: OpenFinding, finding: ReportFinding): boolean =>
  finding.componentId
    ? open.id === finding.componentId
    : open.type === 'boat' &&
      open.inspectionIds.includes(finding.inspectionId) &&
      finding.itemIds.includes(open.itemId);

/** The inspection's own defects, then the others that were open at completion. */
export const listInspectionFindings = (
  answers: readonly Answer[],
  source: FindingSource,
  findingsAtCompletion: readonly OpenFinding[],
): ReportFinding[] => [
  ...listAnswerFindings(answers, source).map(finding => ({
    ...finding,
    openedAt:
      findingsAtCompletion.find(open => isSameFinding(open, finding))
        ?.openedAt ?? finding.openedAt,
  })),
  ...findingsAtCompletion
    .filter(({inspectionId}) => inspectionId !== source.inspectionId)
    .map(toReportFinding),
];
