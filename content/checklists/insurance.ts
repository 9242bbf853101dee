import type {
  ChecklistTemplate,
  InsurerWording,
} from '../../domain/records/checklist';
import {ALOFT_SAFETY_NOTE} from './items/aloft';
import {buildSection, type Section} from './sections';

export const STANDARD_INSURER_WORDING: InsurerWording = {
  ratingLabels: {pass: 'Pass', attention: 'Attention', fail: 'Fail'},
  declaration:
    'I inspected the rig of this vessel on the date and by the method stated. To the best of my knowledge this is a true record of what I found. Items marked as not checked, and parts hidden from view, were not inspected. This record is not a guarantee of the rig’s condition.',
};

const SECTIONS_BY_LETTER: Record<string, Section> = {
  A: {
    title: 'Hull attachments',
    itemIds: [
      'chainplateBolts',
      'chainplateLeaks',
      'bulkheads',
      'chainplatesOnDeck',
      'stemhead',
      'backstayFitting',
      'bowsprit',
    ],
  },
  B: {
    title: 'Deck level',
    itemIds: [
      'turnbuckleThreads',
      'turnbuckleLocking',
      'toggles',
      'clevisPins',
      'splitPins',
      'swageMagnification',
      'backstayAdjuster',
    ],
  },
  C: {
    title: 'Stays',
    itemIds: [
      'forestay',
      'innerStays',
      'backstays',
      'capShrouds',
      'intermediateShrouds',
      'lowerShrouds',
      'runners',
      'otherStays',
      'tensionReadings',
    ],
  },
  D: {
    title: 'Aloft',
    safetyNote: ALOFT_SAFETY_NOTE,
    itemIds: [
      'masthead',
      'sheaves',
      'tangs',
      'upperTerminals',
      'spreaderTips',
      'spreaderRoots',
      'spreaderAngle',
    ],
  },
  E: {
    title: 'Spars',
    itemIds: [
      'mastStep',
      'mastSupport',
      'mastPartners',
      'mastStraightness',
      'mastCorrosion',
      'freestandingMast',
      'mastFasteners',
      'gooseneck',
      'vangFittings',
      'boom',
    ],
  },
  F: {
    title: 'Furling and running gear',
    itemIds: ['furlerDrum', 'furlerFoil', 'halyardLead', 'halyards'],
  },
};

const {attention, fail} = STANDARD_INSURER_WORDING.ratingLabels;

export const insurance: ChecklistTemplate = {
  id: 'insurance',
  name: 'Insurance Rig Inspection',
  ratingScheme: 'threeState',
  purpose:
    'A numbered form with a declaration to sign, for a renewal or a surveyor. It is a general form, not any one insurer’s.',
  tools: [
    'Torch and mirror',
    'Loupe',
    'Nylon stocking and gloves',
    'Spanners and split pins',
    'Tension gauge',
    'Binoculars',
    'Bosun’s chair, harness and crew',
    'Policy and rigging invoices',
  ],
  items: Object.entries(SECTIONS_BY_LETTER).flatMap(([letter, section]) =>
    buildSection(
      {...section, title: `${letter}. ${section.title}`},
      {fair: attention, poor: fail},
    ).map((item, index) => ({...item, number: `${letter}${index + 1}`})),
  ),
  insurerWording: STANDARD_INSURER_WORDING,
};
