import {groupByKey} from '../collections';
import {listApplicableComponents} from '../componentKinds';
import {isDefect} from '../condition';
import {compareTimestamps} from '../dates';
import {getNameKey} from '../input/text';
import type {ChecklistItem} from '../records/checklist';
import type {Id, Table, Timestamp} from '../records/common';
import type {Component} from '../records/component';
import type {
  BoatFinding,
  DefectLocation,
  Inspection,
  LatestRating,
  Rating,
} from '../records/inspection';
import {compareRatings} from './ratings';

interface FindingBase {
  /** The id of the component or of the `BoatFinding`. */
  id: Id;
  rating: Rating;
  note: string;
  openedAt: Timestamp;
  /** With `sourceName`, `inspectionId` and `itemId`: the latest rating. */
  ratedAt: Timestamp;
  sourceName: string;
  inspectionId: Id;
  itemId: string;
}

interface OpenComponentFinding extends FindingBase {
  type: 'component';
  component: Component;
  location?: DefectLocation;
}

interface OpenBoatFinding extends FindingBase {
  type: 'boat';
  description: string;
  /** Every inspection that recorded this defect on `itemId`, oldest first. */
  inspectionIds: Id[];
}

export type OpenFinding = OpenComponentFinding | OpenBoatFinding;

const toComponentFinding = (
  component: Component,
  latest: LatestRating,
): OpenComponentFinding => ({
  type: 'component',
  id: component.id,
  component,
  location: latest.location,
  rating: latest.rating,
  note: latest.findingNote ?? '',
  openedAt: latest.findingOpenedAt ?? latest.ratedAt,
  ratedAt: latest.ratedAt,
  sourceName: latest.sourceName,
  inspectionId: latest.inspectionId,
  itemId: latest.itemId,
});

export const getBoatFindingNote = (
  finding: BoatFinding,
  inspections: Table<Inspection>,
): string =>
  inspections[finding.inspectionId]?.answers.find(
    ({itemId}) => itemId === finding.itemId,
  )?.note ?? '';

/** Equal for records of one defect: the same description on the same item. */
export const getBoatDefectKey = ({itemId, description}: BoatFinding): string =>
  `${itemId}/${getNameKey(description)}`;

/** `records` are oldest first. The latest of the worst represents them. */
const toBoatFinding = (
  records: readonly BoatFinding[],
  inspections: Table<Inspection>,
): OpenBoatFinding => {
  const worst = records.reduce((left, right) =>
    compareRatings(right.rating, left.rating) <= 0 ? right : left,
  );
  const notes = records.map(record => getBoatFindingNote(record, inspections));
  return {
    type: 'boat',
    id: worst.id,
    description: worst.description,
    rating: worst.rating,
    note: notes.filter(note => note !== '').pop() ?? '',
    openedAt: (records[0] ?? worst).openedAt,
    ratedAt: worst.openedAt,
    sourceName: worst.sourceName,
    inspectionId: worst.inspectionId,
    itemId: worst.itemId,
    inspectionIds: records.map(({inspectionId}) => inspectionId),
  };
};

interface FindingSources {
  activeComponents: readonly Component[];
  latestRatings: Table<LatestRating>;
  unresolvedBoatFindings: readonly BoatFinding[];
  inspections: Table<Inspection>;
}

/** Red before amber. Within each: components in rig order, then the boat's. */
export const listOpenFindings = ({
  activeComponents,
  latestRatings,
  unresolvedBoatFindings,
  inspections,
}: FindingSources): OpenFinding[] => {
  const componentFindings = activeComponents.flatMap(component => {
    const latest = latestRatings[component.id];
    return latest && isDefect(latest.rating)
      ? toComponentFinding(component, latest)
      : [];
  });
  const records = [...unresolvedBoatFindings].sort(
    (left, right) =>
      compareTimestamps(left.openedAt, right.openedAt) ||
      (left.id < right.id ? -1 : 1),
  );
  const boatFindings = [...groupByKey(records, getBoatDefectKey).values()].map(
    group => toBoatFinding(group, inspections),
  );
  return [...componentFindings, ...boatFindings].sort((left, right) =>
    compareRatings(left.rating, right.rating),
  );
};

/** The findings that an item's page carries forward. */
export const listItemFindings = (
  findings: readonly OpenFinding[],
  item: ChecklistItem,
): OpenFinding[] =>
  findings.filter(finding =>
    finding.type === 'component'
      ? listApplicableComponents(item, [finding.component]).length > 0
      : finding.itemId === item.id,
  );
