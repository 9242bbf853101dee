import {indexById} from '../collections';
import {isDefect} from '../condition';
import type {Table} from '../records/common';
import type {Inspection, LatestRating} from '../records/inspection';
import {isImprovement} from './ratings';
import {
  findWorstResult,
  groupByComponent,
  hasNamedRatings,
  listComponentResults,
  type ComponentResult,
  type Snapshots,
} from './results';

export const isNewerThan = (
  {sequence}: {sequence: number},
  latest: LatestRating | undefined,
): boolean => latest === undefined || sequence > latest.sequence;

/** The result that displaces `latest`, among one inspection's for a component. */
const findDisplacingResult = (
  results: readonly ComponentResult[],
  latest: LatestRating | undefined,
): ComponentResult | undefined => {
  const candidate = findWorstResult(
    results.filter(result => isNewerThan(result, latest)),
  );
  if (!candidate || !isImprovement(latest?.rating, candidate.rating)) {
    return candidate;
  }
  // An improvement must be named, and be the inspection's worst result.
  const isContradicted = results.some(({rating}) =>
    isImprovement(rating, candidate.rating),
  );
  return candidate.isNamed && !isContradicted ? candidate : undefined;
};

/** Amber or red after amber or red continues the same finding. */
const getFindingFields = (
  result: ComponentResult,
  latest: LatestRating | undefined,
): Pick<LatestRating, 'location' | 'findingOpenedAt' | 'findingNote'> =>
  isDefect(result.rating)
    ? {
        location: result.location ?? latest?.location,
        findingOpenedAt: latest?.findingOpenedAt ?? result.ratedAt,
        findingNote: result.note || latest?.findingNote,
      }
    : {};

/** The index entries that completing `inspection` adds or replaces. */
export const listLatestRatingUpdates = (
  inspection: Inspection,
  latestRatings: Table<LatestRating>,
  snapshots: Snapshots,
): LatestRating[] => {
  const checklist =
    snapshots.checklistSnapshots[inspection.checklistSnapshotId];
  const groups = groupByComponent(listComponentResults(inspection, snapshots));
  return [...groups].flatMap(([componentId, results]) => {
    const latest = latestRatings[componentId];
    const result = findDisplacingResult(results, latest);
    if (!result) {
      return [];
    }
    return {
      id: componentId,
      boatId: inspection.boatId,
      rating: result.rating,
      sequence: result.sequence,
      ratedAt: result.ratedAt,
      inspectionId: inspection.id,
      itemId: result.itemId,
      sourceName: checklist?.template.name ?? '',
      ...getFindingFields(result, latest),
    };
  });
};

/** Replays `inspections` in completion order. */
export const buildLatestRatings = (
  inspections: readonly Inspection[],
  snapshots: Snapshots,
): Table<LatestRating> => {
  const latestRatings: Table<LatestRating> = {};
  const ordered = [...inspections].sort(
    (left, right) => left.sequence - right.sequence,
  );
  for (const inspection of ordered) {
    Object.assign(
      latestRatings,
      indexById(listLatestRatingUpdates(inspection, latestRatings, snapshots)),
    );
  }
  return latestRatings;
};

/**
 * Has the same amber and red entries as `buildLatestRatings` at a fraction of
 * the cost, because only a rating by name opens or closes a finding.
 */
export const buildLatestNamedRatings = (
  inspections: readonly Inspection[],
  snapshots: Snapshots,
): Table<LatestRating> =>
  buildLatestRatings(
    inspections
      .filter(({answers}) => answers.some(hasNamedRatings))
      .map(inspection => ({
        ...inspection,
        answers: inspection.answers
          .filter(hasNamedRatings)
          .map(answer => ({...answer, coversRemaining: false})),
      })),
    snapshots,
  );
