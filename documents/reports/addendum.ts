import type {Correction} from '../../domain/records/inspection';
import type {LaterEvent} from '../../domain/reports/laterEvents';
import type {Addendum, InspectionReport} from '../../domain/reports/types';
import {createMessages} from '../../i18n/createMessages';
import type {Formatter} from '../../i18n/formatter';
import {formatRating} from '../../i18n/inspectionText';
import {joinDetails, joinText} from '../../i18n/joinText';
import {formatTension} from '../../i18n/tensionText';
import {reasonMessages} from '../../i18n/vocabulary';
import type {Block, Cell} from '../model';
import {createSection, createTable, type ColumnDefinition} from './blocks';
import {listPrintedDetailFields} from './inspectionCover';
import {boatDetailMessages, factMessages} from './messages';
import {createRatingCell, formatItem, formatSubject} from './reportText';

const messages = createMessages('reportAddendum', {
  title: 'Addendum',
  intro: 'Recorded afterwards, up to {date}. The report above is unchanged.',
  empty: 'Up to {date}, no correction, repair or new defect has been recorded.',
  renamed: 'The boat is now named {name}.',
  corrections: 'Corrections',
  mistakenReading: 'Marked as mistaken: {subject}, {tension}',
  events: 'Since this inspection',
  rated: 'Rated {rating}',
  pending: 'Rated {rating} in an unfinished inspection',
  resolved: 'Finding closed',
  replaced: 'Replaced',
  installed: 'new part installed {date}',
  retired: 'Removed from the rig',
  details: 'Details entered afterwards',
  photos: 'Photos marked up afterwards',
  markedUp: 'Marked up {date}',
});

const DATE_COLUMN: ColumnDefinition = {
  name: 'date',
  weight: 13,
  isSecondary: true,
};

const CORRECTION_COLUMNS: ColumnDefinition[] = [
  DATE_COLUMN,
  {name: 'original', weight: 40, isSecondary: true},
  {name: 'correction', weight: 47},
];

const EVENT_COLUMNS: ColumnDefinition[] = [
  DATE_COLUMN,
  {name: 'component', weight: 40},
  {name: 'event', weight: 47},
];

const DETAIL_COLUMNS: ColumnDefinition[] = [
  DATE_COLUMN,
  {name: 'detail', weight: 40},
  {name: 'value', weight: 47},
];

const createCorrectionRow = (
  formatter: Formatter,
  report: InspectionReport,
  {createdAt, itemId, note, mistakenReadingIds}: Correction,
): Cell[] => {
  const {formatText, formatDate} = formatter;
  const {inspection, template, readings} = report;
  const answer = inspection.answers.find(other => other.itemId === itemId);
  const mistakenLines = readings
    .filter(({readingId}) => mistakenReadingIds.includes(readingId))
    .map(({reading}) =>
      formatText(messages.mistakenReading, {
        subject: formatSubject(formatter, report, reading, 'short'),
        tension: formatTension(formatter, reading),
      }),
    );
  return [
    {text: formatDate(createdAt)},
    answer
      ? {
          text: `${formatItem(template, itemId)}: ${formatRating(formatter, answer.rating, template)}`,
          detail: answer.note,
        }
      : {text: formatText(factMessages.wholeInspection)},
    {text: [note, ...mistakenLines].join('\n')},
  ];
};

const createEventRow = (
  formatter: Formatter,
  report: InspectionReport,
  event: LaterEvent,
): Cell[] => {
  const {formatText, formatDate} = formatter;
  const {type, rating, sourceName, reason, note} = event;
  const ratingCell = rating && createRatingCell(formatter, rating);
  const text = formatText(messages[type], {rating: ratingCell?.text ?? ''});
  const reasonText = reason && formatText(reasonMessages[reason]).toLowerCase();
  const installText =
    event.installDate &&
    formatText(messages.installed, {
      date: formatter.formatInstallDate(event.installDate),
    });
  return [
    {text: formatDate(event.occurredAt)},
    {text: formatSubject(formatter, report, event)},
    {
      text: joinText([text, reasonText, installText], ': '),
      condition: ratingCell?.condition,
      detail: joinDetails([sourceName, note]),
    },
  ];
};

const listDetailRows = (
  {formatText, formatDate}: Formatter,
  {rig, template}: InspectionReport,
  {boat}: Addendum,
): Cell[][] =>
  listPrintedDetailFields(template).flatMap(field => {
    const detail = boat.details[field];
    if (!detail || detail.value === rig.boat.details[field]?.value) {
      return [];
    }
    const label = formatText(boatDetailMessages[field]);
    return [
      [
        {text: formatDate(detail.updatedAt)},
        {text: label},
        {text: detail.value},
      ],
    ];
  });

const createLaterMarkupBlocks = (
  {formatText, formatDate}: Formatter,
  report: InspectionReport,
): Block[] => {
  const photos = report.photos.flatMap(({photo}) => {
    const image = photo.markedCopies.at(-1);
    if (!image?.isAfterCompletion) {
      return [];
    }
    const captionParts = [
      formatItem(report.template, photo.itemId),
      formatText(messages.markedUp, {date: formatDate(image.createdAt)}),
    ];
    return {photoId: photo.id, image, caption: joinDetails(captionParts)};
  });
  return photos.length > 0 ? [{type: 'photos', photos}] : [];
};

/** Always present, so that a reader can tell when the last page is missing. */
export const createAddendumSection = (
  formatter: Formatter,
  report: InspectionReport,
  addendum: Addendum,
): Block[] => {
  const {formatText, formatDate} = formatter;
  const {boat, corrections, events, today} = addendum;
  const correctionRows = corrections.map(correction =>
    createCorrectionRow(formatter, report, correction),
  );
  const eventRows = events.map(event =>
    createEventRow(formatter, report, event),
  );
  const detailRows = listDetailRows(formatter, report, addendum);
  const blocksByName = {
    corrections: createTable(formatter, CORRECTION_COLUMNS, correctionRows),
    events: createTable(formatter, EVENT_COLUMNS, eventRows),
    details: createTable(formatter, DETAIL_COLUMNS, detailRows),
    photos: createLaterMarkupBlocks(formatter, report),
  };
  const content = (
    ['corrections', 'events', 'details', 'photos'] as const
  ).flatMap(name =>
    createSection('subheading', formatText(messages[name]), blocksByName[name]),
  );
  const introParts = [
    formatText(content.length > 0 ? messages.intro : messages.empty, {
      date: formatDate(today),
    }),
    boat.name !== report.rig.boat.name &&
      formatText(messages.renamed, {name: boat.name}),
  ];
  return [
    {type: 'heading', text: formatText(messages.title)},
    {type: 'paragraph', text: joinText(introParts, ' ')},
    ...content,
  ];
};
