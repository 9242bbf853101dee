import {countItems} from '../../domain/inspections/itemCounts';
import {QUICK_RATE_TEMPLATE_ID} from '../../domain/records/checklist';
import type {Addendum, InspectionReport} from '../../domain/reports/types';
import {createMessages, type Message} from '../../i18n/createMessages';
import type {Formatter} from '../../i18n/formatter';
import type {Block, PrintableDocument} from '../model';
import {createAddendumSection} from './addendum';
import {createSection, joinText} from './blocks';
import {createFindingBlocks, findPhotoFindingIndex} from './findings';
import {createCountsBlock, createFactBlocks} from './inspectionCover';
import {createInventorySection} from './inventory';
import {createItemBlocks} from './itemTables';
import {createDiameterSection, createReadingSection} from './measurements';
import {limitMessages} from './messages';
import {createOverviewBlocks} from './openItems';
import {createDocumentPhoto, formatItem, formatSubject} from './reportText';

const messages = createMessages('inspectionDocument', {
  subtitle: 'Standing rigging inspection report, {date}',
  insurerSubtitle: 'Standing rigging inspection for {insurer}, {date}',
  corrected:
    'Corrected on {date}: see {count, plural, one {the correction} other {the # corrections}} in the addendum at the end.',
  addendumPointer:
    'Corrections, repairs and defects recorded after this inspection are in the addendum at the end.',
  notCheckedCount: 'Not checked: {notChecked} of {total} items',
  findings: 'Findings',
  defects: 'Defects',
  noDefects: 'No defect was recorded in the items that were checked.',
  notes: 'Inspector’s comments',
  items: 'Checklist',
  photos: 'Other photos',
  notSeen: 'Areas not seen',
  notCheckedItems: 'Not checked: {items}.',
  fromDeck:
    'The rig was inspected from deck, so nothing aloft was seen at close range.',
  declaration: 'Declaration',
  inspectorSignature: 'Inspector’s signature',
  ownerSignature: 'Owner’s signature',
  signatureDate: 'Date and place',
});

const createCorrectedNotice = (
  {formatText, formatDate}: Formatter,
  {corrections}: Addendum,
): Block[] => {
  const latest = corrections.at(-1);
  if (!latest) {
    return [];
  }
  const title = formatText(messages.corrected, {
    count: corrections.length,
    date: formatDate(latest.createdAt),
  });
  return [{type: 'notice', title, lines: []}];
};

const createOtherPhotoBlocks = (
  formatter: Formatter,
  report: InspectionReport,
): Block[] => {
  const photos = report.photos
    .filter(({photo}) => findPhotoFindingIndex(report, photo.id) === -1)
    .map(reportPhoto => {
      const {photo} = reportPhoto;
      const subject =
        formatSubject(formatter, report, photo) ||
        formatItem(report.template, photo.itemId);
      return createDocumentPhoto(formatter, reportPhoto, subject);
    });
  return photos.length > 0 ? [{type: 'photos', photos}] : [];
};

const createNotSeenBlocks = (
  {formatText}: Formatter,
  {inspection, template}: InspectionReport,
): Block[] => {
  const items = inspection.answers
    .filter(({rating}) => rating === 'notChecked')
    .map(({itemId}) => formatItem(template, itemId))
    .join('; ');
  const limitParts = [
    inspection.method === 'fromDeck' && formatText(messages.fromDeck),
    formatText(limitMessages.hiddenParts),
  ];
  return [
    items && formatText(messages.notCheckedItems, {items}),
    joinText(limitParts, ' '),
  ]
    .filter(text => text !== '')
    .map(text => ({type: 'paragraph', text}));
};

const createBodyBlocks = (
  formatter: Formatter,
  report: InspectionReport,
): Block[] => {
  const {formatText} = formatter;
  const {inspection, template} = report;
  const addHeading = (title: Message, content: Block[]): Block[] =>
    createSection('heading', formatText(title), content);
  const {notChecked, total} = countItems(inspection.answers);
  const notCheckedLine = {
    text: formatText(messages.notCheckedCount, {notChecked, total}),
  };

  const overview: Block[] = [
    ...createOverviewBlocks(
      formatter,
      report,
      notChecked > 0 ? [notCheckedLine] : [],
    ),
    {type: 'footnote', text: formatText(messages.addendumPointer)},
  ];
  const findings = createFindingBlocks(formatter, report);
  const items = createItemBlocks(formatter, report);
  const evidence = [
    ...createReadingSection(formatter, report),
    ...createDiameterSection(formatter, report),
    ...addHeading(messages.photos, createOtherPhotoBlocks(formatter, report)),
  ];
  if (template.id === QUICK_RATE_TEMPLATE_ID) {
    return [
      ...items,
      ...createFactBlocks(formatter, report),
      ...overview,
      ...addHeading(messages.findings, findings),
      ...evidence,
    ];
  }

  const firstPage = [
    ...createFactBlocks(formatter, report),
    createCountsBlock(formatter, report),
    ...overview,
  ];
  const notes = addHeading(
    messages.notes,
    inspection.notes ? [{type: 'paragraph', text: inspection.notes}] : [],
  );
  const notSeen = addHeading(
    messages.notSeen,
    createNotSeenBlocks(formatter, report),
  );
  const inventory = createInventorySection(formatter, report);
  if (!template.insurerWording) {
    return [
      ...firstPage,
      ...notes,
      ...addHeading(messages.findings, findings),
      ...addHeading(messages.items, items),
      ...evidence,
      ...notSeen,
      ...inventory,
    ];
  }

  const noDefects: Block = {
    type: 'paragraph',
    text: formatText(messages.noDefects),
  };
  const declaration: Block = {
    type: 'declaration',
    text: template.insurerWording.declaration,
    signatureLabels: [
      messages.inspectorSignature,
      messages.ownerSignature,
      messages.signatureDate,
    ].map(label => formatText(label)),
  };
  return [
    ...firstPage,
    ...addHeading(messages.items, items),
    ...addHeading(
      messages.defects,
      findings.length > 0 ? findings : [noDefects],
    ),
    ...notes,
    ...notSeen,
    ...addHeading(messages.declaration, [declaration]),
    ...evidence,
    ...inventory,
  ];
};

/** Only the addendum, and the notice that points to it, change over time. */
export const createInspectionDocument = (
  formatter: Formatter,
  report: InspectionReport,
  addendum: Addendum,
): PrintableDocument => {
  const {formatText, formatDate} = formatter;
  const {inspection, template, rig, date} = report;
  const insurer = template.insurerWording?.insurerName ?? '';
  return {
    id: inspection.id,
    boatId: inspection.boatId,
    boatName: rig.boat.name,
    title: template.name,
    subtitle: formatText(
      insurer ? messages.insurerSubtitle : messages.subtitle,
      {
        insurer,
        date: formatDate(date),
      },
    ),
    date,
    blocks: [
      ...createCorrectedNotice(formatter, addendum),
      ...createBodyBlocks(formatter, report),
      {type: 'footnote', text: formatText(limitMessages.origin)},
      ...createAddendumSection(formatter, report, addendum),
    ],
  };
};
