import {isDefect} from '../condition';
import {compareTimestamps} from '../dates';
import {
  listNamedResults,
  listWorstResults,
  type ComponentResult,
} from '../inspections/results';
import type {Id, Table, Timestamp} from '../records/common';
import type {Component} from '../records/component';
import type {
  BoatFinding,
  Inspection,
  Rating,
  RerateReason,
} from '../records/inspection';

/** A repair, replacement or new defect that an inspection's body does not show. */
export interface LaterEvent {
  type: 'rated' | 'resolved' | 'replaced' | 'retired';
  occurredAt: Timestamp;
  /** Absent for a defect on the boat, which has a `description` instead. */
  componentId?: Id;
  description?: string;
  rating?: Rating;
  reason?: RerateReason;
  note: string;
}

interface LaterRecords {
  /** The ids of the components in the inspection's rig snapshots. */
  componentIds: readonly Id[];
  /** The boat's completed inspections. */
  inspections: readonly Inspection[];
  /** The boat's components today, including replaced and retired ones. */
  components: readonly Component[];
  boatFindings: Table<BoatFinding>;
}

const listWorstNamedResults = ({answers}: Inspection): ComponentResult[] =>
  listWorstResults(
    answers
      .filter(answer => answer.componentRatings.length > 0)
      .flatMap(listNamedResults),
  );

// Inspections overlap in time, so the rating's own sequence decides, not the
// completion order. A repair that predates the reported defect is never listed.
const listLaterResults = (
  inspection: Inspection,
  inspections: readonly Inspection[],
): ComponentResult[] => {
  const defectSequences = new Map(
    listWorstNamedResults(inspection)
      .filter(({rating}) => isDefect(rating))
      .map(({componentId, sequence}) => [componentId, sequence]),
  );
  return inspections
    .filter(other => other.id !== inspection.id)
    .flatMap(other =>
      listWorstNamedResults(other).filter(
        ({componentId, rating, sequence}) =>
          sequence >
            (defectSequences.get(componentId) ?? inspection.sequence) ||
          (isDefect(rating) && other.sequence > inspection.sequence),
      ),
    )
    .filter(({rating, reason}) => isDefect(rating) || reason !== undefined)
    .sort((left, right) => left.sequence - right.sequence);
};

const listRemovalEvents = (
  componentIds: ReadonlySet<Id>,
  components: readonly Component[],
): LaterEvent[] =>
  components.flatMap(({id, status, removal}) =>
    removal && status !== 'active' && componentIds.has(id)
      ? {
          type: status,
          occurredAt: removal.recordedAt,
          componentId: id,
          note: removal.note,
        }
      : [],
  );

const listBoatFindingEvents = (
  inspection: Inspection,
  {inspections, boatFindings}: LaterRecords,
): LaterEvent[] => {
  const laterInspectionIds = new Set(
    inspections
      .filter(({sequence}) => sequence > inspection.sequence)
      .map(({id}) => id),
  );
  const events: LaterEvent[] = [];
  for (const finding of Object.values(boatFindings)) {
    const {boatId, inspectionId, description, rating, resolution} = finding;
    if (laterInspectionIds.has(inspectionId)) {
      const occurredAt = finding.openedAt;
      events.push({type: 'rated', occurredAt, description, rating, note: ''});
    }
    if (
      resolution &&
      boatId === inspection.boatId &&
      resolution.sequence > inspection.sequence
    ) {
      const {resolvedAt: occurredAt, reason, note} = resolution;
      events.push({type: 'resolved', occurredAt, description, reason, note});
    }
  }
  return events;
};

/** Oldest first. New defects are included: repairs alone would be better news. */
export const listLaterEvents = (
  inspection: Inspection,
  records: LaterRecords,
): LaterEvent[] => {
  const results = listLaterResults(inspection, records.inspections);
  return [
    ...results.map(
      ({componentId, rating, reason, note, ratedAt}): LaterEvent => ({
        type: 'rated',
        occurredAt: ratedAt,
        componentId,
        rating,
        reason,
        note,
      }),
    ),
    ...listBoatFindingEvents(inspection, records),
    ...listRemovalEvents(
      new Set([
        ...records.componentIds,
        ...results.map(({componentId}) => componentId),
      ]),
      records.components,
    ),
  ].sort((left, right) => compareTimestamps(left.occurredAt, right.occurredAt));
};
