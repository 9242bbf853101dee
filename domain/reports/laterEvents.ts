import {isDefect} from '../condition';
import {compareTimestamps} from '../dates';
import {
  listNamedResults,
  listWorstResults,
  type ComponentResult,
} from '../inspections/results';
import type {Id, Table, Timestamp} from '../records/common';
import type {Component, InstallDate} from '../records/component';
import type {
  BoatFinding,
  ChecklistSnapshot,
  Inspection,
  Rating,
  RerateReason,
} from '../records/inspection';
import type {ReportFinding} from './reportFindings';

/** A repair, replacement or new defect that an inspection's body does not show. */
export interface LaterEvent {
  type: 'rated' | 'pending' | 'resolved' | 'replaced' | 'retired';
  occurredAt: Timestamp;
  /** Absent for a defect on the boat, which has a `description` instead. */
  componentId?: Id;
  description?: string;
  /** Set, with `sourceName`, when `type` is `rated` or `pending`. */
  rating?: Rating;
  sourceName?: string;
  reason?: RerateReason;
  /** The new component's, when `type` is `replaced`. */
  installDate?: InstallDate;
  note: string;
}

interface SequencedEvent extends LaterEvent {
  sequence: number;
}

/** The records of the inspection's boat, as they are today. */
interface BoatRecords {
  inspections: readonly Inspection[];
  checklistSnapshots: Table<ChecklistSnapshot>;
  /** Includes replaced and retired components. */
  components: readonly Component[];
  boatFindings: readonly BoatFinding[];
  /** The defects in the boat's open inspection. */
  unfinishedFindings: readonly ReportFinding[];
}

const listWorstNamedResults = ({answers}: Inspection): ComponentResult[] =>
  listWorstResults(answers.flatMap(listNamedResults));

const listRatingEvents = (
  inspection: Inspection,
  {checklistSnapshots}: BoatRecords,
): SequencedEvent[] => {
  const source = {
    type: 'rated',
    sourceName:
      checklistSnapshots[inspection.checklistSnapshotId]?.template.name,
  } as const;
  return [
    ...listWorstNamedResults(inspection)
      .filter(({rating, reason}) => isDefect(rating) || reason !== undefined)
      .map(result => ({...source, ...result, occurredAt: result.ratedAt})),
    ...inspection.answers.flatMap(({boatDefect, note, sequence, answeredAt}) =>
      boatDefect
        ? {...source, ...boatDefect, note, sequence, occurredAt: answeredAt}
        : [],
    ),
  ];
};

// Inspections overlap in time, so completion order alone could list a repair
// that was made before the reported defect was found.
const listLaterRatingEvents = (
  inspection: Inspection,
  records: BoatRecords,
): SequencedEvent[] => {
  const defectSequences = new Map<Id | undefined, number>(
    listWorstNamedResults(inspection)
      .filter(({rating}) => isDefect(rating))
      .map(({componentId, sequence}) => [componentId, sequence]),
  );
  return records.inspections
    .filter(
      ({id, answers}) =>
        id !== inspection.id &&
        answers.some(
          answer => answer.componentRatings.length > 0 || answer.boatDefect,
        ),
    )
    .flatMap(other =>
      listRatingEvents(other, records).filter(
        ({componentId, rating, sequence}) =>
          sequence >
            (defectSequences.get(componentId) ?? inspection.sequence) ||
          (isDefect(rating) && other.sequence > inspection.sequence),
      ),
    );
};

const listResolutionEvents = (
  inspection: Inspection,
  {boatFindings}: BoatRecords,
): SequencedEvent[] => {
  // Repeated records of one defect close together, with one sequence.
  const eventsBySequence = new Map<number, SequencedEvent>();
  for (const {description, resolution} of boatFindings) {
    if (resolution && resolution.sequence > inspection.sequence) {
      eventsBySequence.set(resolution.sequence, {
        ...resolution,
        type: 'resolved',
        occurredAt: resolution.resolvedAt,
        description,
      });
    }
  }
  return [...eventsBySequence.values()];
};

const listRemovalEvents = (
  componentIds: ReadonlySet<Id | undefined>,
  {components}: BoatRecords,
): LaterEvent[] =>
  components.flatMap(({id, status, removal, replacedById}) =>
    removal && status !== 'active' && componentIds.has(id)
      ? {
          type: status,
          occurredAt: removal.recordedAt,
          componentId: id,
          note: removal.note,
          installDate: components.find(other => other.id === replacedById)
            ?.installDate,
        }
      : [],
  );

const toPendingEvent = ({
  componentId,
  description,
  rating,
  sourceName,
  ratedAt,
  notes,
}: ReportFinding): LaterEvent => ({
  type: 'pending',
  occurredAt: ratedAt,
  componentId,
  description,
  rating,
  sourceName,
  note: notes.join('\n'),
});

// A removal has no sequence, so it is inserted by time. The other events keep
// their order, which a clock set back cannot change.
const mergeByTime = (
  sequencedEvents: readonly LaterEvent[],
  removals: readonly LaterEvent[],
): LaterEvent[] => {
  const events = [...sequencedEvents];
  for (const removal of removals) {
    const index = events.findIndex(
      ({occurredAt}) => compareTimestamps(occurredAt, removal.occurredAt) > 0,
    );
    events.splice(index === -1 ? events.length : index, 0, removal);
  }
  return events;
};

/**
 * Oldest first, then the pending defects. New defects are included, because
 * repairs alone would overstate the rig's condition.
 */
export const listLaterEvents = (
  inspection: Inspection,
  inspectedComponents: readonly Component[],
  records: BoatRecords,
): LaterEvent[] => {
  const events = [
    ...listLaterRatingEvents(inspection, records),
    ...listResolutionEvents(inspection, records),
  ].sort((left, right) => left.sequence - right.sequence);
  const componentIds = new Set([
    ...inspectedComponents.map(({id}) => id),
    ...events.map(({componentId}) => componentId),
  ]);
  return [
    ...mergeByTime(events, listRemovalEvents(componentIds, records)),
    ...records.unfinishedFindings.map(toPendingEvent),
  ];
};
