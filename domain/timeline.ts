import type {RatingHistoryEntry} from './inspections/ratingHistory';
import type {Dimension, Id, Timestamp} from './records/common';
import type {Component, LifeRevision} from './records/component';
import type {Correction, Inspection} from './records/inspection';
import type {Photo} from './records/photo';
import type {SeriesEntry} from './tension/series';

type EventDetails =
  | {type: 'rating'; entry: RatingHistoryEntry}
  | {type: 'reading'; entry: SeriesEntry}
  | {type: 'photo'; photo: Photo}
  | {type: 'diameter'; diameter: Dimension; inspectionId: Id}
  | {type: 'correction'; correction: Correction}
  | {type: 'lifeRevision'; revision: LifeRevision}
  | {type: 'installation' | 'removal'; component: Component};

export type TimelineEvent = EventDetails & {key: string; timestamp: Timestamp};

interface TimelineSources {
  component: Component;
  /** Latest first. */
  ratings: readonly RatingHistoryEntry[];
  series: readonly SeriesEntry[];
  photos: readonly Photo[];
  /** The inspections whose checklist measures diameters. */
  measuringInspections: readonly Inspection[];
  corrections: readonly Correction[];
}

/** A Good given to a whole page of a checklist, with nothing noted. */
export const isRoutineEvent = (event: TimelineEvent): boolean =>
  event.type === 'rating' && !event.entry.isNamed && event.entry.note === '';

const listDiameterEvents = ({
  component,
  measuringInspections,
}: TimelineSources): TimelineEvent[] =>
  measuringInspections.flatMap(({id, answers}) =>
    answers
      .filter(({diameters}) => diameters)
      .flatMap(({itemId, answeredAt, diameters = []}) =>
        diameters
          .filter(({componentId}) => componentId === component.id)
          .map(({diameter}): TimelineEvent => ({
            type: 'diameter',
            key: `${id}/${itemId}`,
            timestamp: answeredAt,
            diameter,
            inspectionId: id,
          })),
      ),
  );

const listCorrectionEvents = ({
  ratings,
  corrections,
}: TimelineSources): TimelineEvent[] => {
  const itemIdsByInspectionId = new Map(
    ratings.map(({inspectionId, itemId}) => [inspectionId, itemId]),
  );
  return corrections
    .filter(
      ({inspectionId, itemId}) =>
        itemId && itemIdsByInspectionId.get(inspectionId) === itemId,
    )
    .map(correction => ({
      type: 'correction',
      key: correction.id,
      timestamp: correction.createdAt,
      correction,
    }));
};

const listDatedEvents = (sources: TimelineSources): TimelineEvent[] => [
  ...sources.series.map((entry): TimelineEvent => ({
    type: 'reading',
    key: entry.readingId,
    timestamp: entry.reading.takenAt,
    entry,
  })),
  ...sources.photos.map((photo): TimelineEvent => ({
    type: 'photo',
    key: photo.id,
    timestamp: photo.takenAt,
    photo,
  })),
  ...(sources.component.lifeRevisions ?? []).map(
    (revision, index): TimelineEvent => ({
      type: 'lifeRevision',
      key: `lifeRevision/${index}`,
      timestamp: revision.revisedAt,
      revision,
    }),
  ),
  ...listDiameterEvents(sources),
  ...listCorrectionEvents(sources),
];

/** Everything recorded about one component, latest first. */
export const buildTimeline = (sources: TimelineSources): TimelineEvent[] => {
  const {component, ratings} = sources;
  const timedEvents = listDatedEvents(sources).map(event => ({
    event,
    time: Date.parse(event.timestamp),
  }));

  // A running maximum keeps ratings in sequence when the clock was set back.
  let time = 0;
  for (const entry of [...ratings].reverse()) {
    time = Math.max(time, Date.parse(entry.ratedAt));
    timedEvents.push({
      time,
      event: {
        type: 'rating',
        key: entry.inspectionId,
        timestamp: entry.ratedAt,
        entry,
      },
    });
  }

  const events: TimelineEvent[] = [
    {
      type: 'installation',
      key: 'installation',
      timestamp: component.createdAt,
      component,
    },
    ...timedEvents
      .sort((left, right) => left.time - right.time)
      .map(({event}) => event),
  ];
  if (component.removal) {
    events.push({
      type: 'removal',
      key: 'removal',
      timestamp: component.removal.recordedAt,
      component,
    });
  }
  return events.reverse();
};
