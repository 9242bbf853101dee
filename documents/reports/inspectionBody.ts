import {
  QUICK_RATE_TEMPLATE_ID,
  type ChecklistTemplate,
} from '../../domain/records/checklist';
import type {InspectionReport} from '../../domain/reports/types';
import {createMessages, type Message} from '../../i18n/createMessages';
import type {Formatter} from '../../i18n/formatter';
import {joinText} from '../../i18n/joinText';
import type {Block} from '../model';
import {createSection} from './blocks';
import {createFindingBlocks, findPhotoFindingIndex} from './findings';
import {
  createCountBlocks,
  createFactBlocks,
  createOpenItemBlocks,
} from './inspectionCover';
import {createInventorySection} from './inventory';
import {createItemBlocks} from './itemTables';
import {createDiameterSection, createReadingSection} from './measurements';
import {limitMessages} from './messages';
import {createDocumentPhoto, formatItem, formatSubject} from './reportText';

const messages = createMessages('inspectionBody', {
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

type CreateBlocks = (formatter: Formatter, report: InspectionReport) => Block[];

const createOtherPhotoBlocks: CreateBlocks = (formatter, report) => {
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

const createNotSeenBlocks: CreateBlocks = (
  {formatText},
  {inspection, template},
) => {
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

const createNoteBlocks: CreateBlocks = (_formatter, {inspection}) =>
  inspection.notes ? [{type: 'paragraph', text: inspection.notes}] : [];

const createDefectBlocks: CreateBlocks = (formatter, report) =>
  report.findings.length > 0
    ? createFindingBlocks(formatter, report)
    : [{type: 'paragraph', text: formatter.formatText(messages.noDefects)}];

const createDeclarationBlocks: CreateBlocks = ({formatText}, {template}) => [
  {
    type: 'declaration',
    text: template.insurerWording?.declaration ?? '',
    signatureLabels: [
      formatText(messages.inspectorSignature),
      formatText(messages.ownerSignature),
      formatText(messages.signatureDate),
    ],
  },
];

const addHeading =
  (title: Message, createContent: CreateBlocks): CreateBlocks =>
  (formatter, report) =>
    createSection(
      'heading',
      formatter.formatText(title),
      createContent(formatter, report),
    );

const FIRST_PAGE = [createFactBlocks, createCountBlocks, createOpenItemBlocks];

const MEASUREMENTS_AND_PHOTOS = [
  createReadingSection,
  createDiameterSection,
  addHeading(messages.photos, createOtherPhotoBlocks),
];

const REPORT_SECTIONS = [
  ...FIRST_PAGE,
  addHeading(messages.notes, createNoteBlocks),
  addHeading(messages.findings, createFindingBlocks),
  addHeading(messages.items, createItemBlocks),
  ...MEASUREMENTS_AND_PHOTOS,
  addHeading(messages.notSeen, createNotSeenBlocks),
  createInventorySection,
];

const INSURER_FORM_SECTIONS = [
  ...FIRST_PAGE,
  addHeading(messages.items, createItemBlocks),
  addHeading(messages.defects, createDefectBlocks),
  addHeading(messages.notes, createNoteBlocks),
  addHeading(messages.notSeen, createNotSeenBlocks),
  addHeading(messages.declaration, createDeclarationBlocks),
  ...MEASUREMENTS_AND_PHOTOS,
  createInventorySection,
];

const QUICK_RATING_SECTIONS = [
  createItemBlocks,
  createFactBlocks,
  createOpenItemBlocks,
  addHeading(messages.findings, createFindingBlocks),
  ...MEASUREMENTS_AND_PHOTOS,
];

const getSections = ({
  id,
  insurerWording,
}: ChecklistTemplate): CreateBlocks[] => {
  if (id === QUICK_RATE_TEMPLATE_ID) {
    return QUICK_RATING_SECTIONS;
  }
  return insurerWording ? INSURER_FORM_SECTIONS : REPORT_SECTIONS;
};

export const createBodyBlocks: CreateBlocks = (formatter, report) => [
  ...getSections(report.template).flatMap(createBlocks =>
    createBlocks(formatter, report),
  ),
  {type: 'footnote', text: formatter.formatText(limitMessages.origin)},
];
