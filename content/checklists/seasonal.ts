import type {ChecklistTemplate} from '../../domain/records/checklist';
import {ALOFT_SAFETY_NOTE} from './items/aloft';
import {buildSection, type Section} from './sections';

export const belowDeckSection: Section = {
  title: 'Below deck',
  itemIds: [
    'chainplateLeaks',
    'chainplateBolts',
    'bulkheads',
    'mastSupport',
    'mastStep',
    'mastPartners',
  ],
};

export const aloftSection: Section = {
  title: 'Aloft, from the top down',
  safetyNote: ALOFT_SAFETY_NOTE,
  itemIds: [
    'masthead',
    'sheaves',
    'halyardLead',
    'tangs',
    'upperTerminals',
    'staysAloft',
    'spreaderTips',
    'spreaderRoots',
  ],
};

export const seasonal: ChecklistTemplate = {
  id: 'seasonal',
  name: 'Seasonal Inspection',
  ratingScheme: 'fourState',
  purpose:
    'The whole rig at close range, at fitting out and laying up, with the stocking test and a loupe on every swage.',
  tools: [
    'Torch and mirror',
    'Loupe',
    'Nylon stocking and gloves',
    'Nylon pad and rag',
    'Steel rule',
    'Spanners and screwdriver',
    'Tape, lubricant and split pins',
    'Binoculars',
    'Bosun’s chair, harness and crew',
  ],
  items: [
    ...buildSection(belowDeckSection),
    ...buildSection({
      title: 'On deck: fittings',
      itemIds: [
        'stemhead',
        'bowsprit',
        'backstayFitting',
        'chainplatesOnDeck',
        'toggles',
        'splitPins',
        'turnbuckleThreads',
        'turnbuckleLocking',
        'swageMagnification',
        'swageStraightness',
      ],
    }),
    ...buildSection({
      title: 'On deck: stays',
      itemIds: [
        'stockingTest',
        'rodStays',
        'dyneemaStays',
        'pboStays',
        'tensionByHand',
        'backstayAdjuster',
        'addedParts',
      ],
    }),
    ...buildSection({
      title: 'On deck: spars and gear',
      itemIds: [
        'furlerDrum',
        'mastStraightness',
        'mastCorrosion',
        'freestandingMast',
        'gooseneck',
        'vangFittings',
        'boom',
        'spreaderAngle',
        'halyards',
      ],
    }),
    ...buildSection(aloftSection),
  ],
};
