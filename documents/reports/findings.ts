import {getCalendarDate} from '../../domain/dates';
import type {Id} from '../../domain/records/common';
import type {ListedFinding} from '../../domain/reports/types';
import {createMessages} from '../../i18n/createMessages';
import type {Formatter} from '../../i18n/formatter';
import {joinDetails} from '../../i18n/joinText';
import {locationMessages} from '../../i18n/vocabulary';
import type {Cell, FindingBlock} from '../model';
import {
  createDocumentPhoto,
  createRatingCell,
  formatItem,
  formatSubject,
  type AnyReport,
} from './reportText';

const messages = createMessages('reportFindings', {
  reference: 'Finding {number}',
  item: 'Item {item}',
  source:
    '{origin, select, otherInspection {Still open from {source}, } unfinishedInspection {Unfinished {source}, } other {}}{date}',
  openSince: 'First recorded {date}',
  sharedPhotos: 'Photos under finding {number}',
});

/** A rating from another checklist is not translated into this form's words. */
export const createFindingRatingCell = (
  formatter: Formatter,
  {template}: AnyReport,
  {rating, origin}: ListedFinding,
): Cell =>
  createRatingCell(
    formatter,
    rating,
    origin === 'current' ? template : undefined,
  );

const listSourceParts = (
  {formatText, formatDate}: Formatter,
  {template}: AnyReport,
  finding: ListedFinding,
): string[] => {
  const {origin, sourceName, openedAt, ratedAt} = finding;
  const parts = finding.locations.map(location =>
    formatText(locationMessages[location]),
  );
  if (origin === 'current' && template && template.items.length > 1) {
    parts.push(
      ...finding.itemIds.map(itemId =>
        formatText(messages.item, {item: formatItem(template, itemId)}),
      ),
    );
  }
  parts.push(
    formatText(messages.source, {
      origin,
      source: sourceName,
      date: formatDate(ratedAt),
    }),
  );
  if (getCalendarDate(openedAt) < getCalendarDate(ratedAt)) {
    parts.push(formatText(messages.openSince, {date: formatDate(openedAt)}));
  }
  return parts;
};

/** The index of the finding that prints the photo, or -1. */
export const findPhotoFindingIndex = (
  {findings}: AnyReport,
  photoId: Id,
): number =>
  findings.findIndex(({photos}) =>
    photos.some(({photo}) => photo.id === photoId),
  );

/** A photo that several findings share is printed once, under the first. */
export const createFindingBlocks = (
  formatter: Formatter,
  report: AnyReport,
): FindingBlock[] =>
  report.findings.map((finding, index) => {
    const {formatText} = formatter;
    const reference = formatText(messages.reference, {number: index + 1});
    const printingIndexes = finding.photos.map(({photo}) =>
      findPhotoFindingIndex(report, photo.id),
    );
    const earlierIndex = printingIndexes.find(other => other !== index);
    return {
      type: 'finding',
      title: `${reference}: ${formatSubject(formatter, report, finding)}`,
      rating: createFindingRatingCell(formatter, report, finding),
      source: joinDetails([
        ...listSourceParts(formatter, report, finding),
        earlierIndex !== undefined &&
          formatText(messages.sharedPhotos, {number: earlierIndex + 1}),
      ]),
      note: finding.notes.join('\n'),
      photos: finding.photos
        .filter((_, photoIndex) => printingIndexes[photoIndex] === index)
        .map(photo => createDocumentPhoto(formatter, photo, reference)),
    };
  });
