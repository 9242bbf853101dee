import type {OpenFinding} from '../inspections/findings';
import {compareRatings} from '../inspections/ratings';
import {listWorstResults, type ComponentResult} from '../inspections/results';
import type {Table} from '../records/common';
import type {Inspection, LatestRating} from '../records/inspection';

/**
 * The rating that an inspection's report shows for each component: its worst
 * result there, unless a finding that was open at completion is worse. An older
 * Good is left out, because this inspection did not confirm it.
 */
export const buildReportRatings = (
  {id: inspectionId, boatId, sequence}: Inspection,
  sourceName: string,
  results: readonly ComponentResult[],
  findingsAtCompletion: readonly OpenFinding[],
): Table<LatestRating> => {
  const ratings: Table<LatestRating> = {};
  for (const result of listWorstResults(results)) {
    const id = result.componentId;
    ratings[id] = {...result, id, boatId, inspectionId, sourceName};
  }
  for (const finding of findingsAtCompletion) {
    if (compareRatings(finding.rating, ratings[finding.id]?.rating) < 0) {
      ratings[finding.id] = {...finding, boatId, sequence};
    }
  }
  return ratings;
};
