import type {ChecklistTemplate} from '../../domain/records/checklist';
import {buildSection} from './sections';

export const preSail: ChecklistTemplate = {
  id: 'preSail',
  name: 'Pre-Sail Quick Check',
  ratingScheme: 'fourState',
  purpose:
    'One walk round the boat before you cast off, to catch what has cracked, stranded or come undone.',
  tools: ['Torch', 'Rag and tissues', 'Binoculars'],
  items: [
    ...buildSection({
      title: 'Below deck',
      itemIds: ['chainplateLeaks', 'mastFoot'],
    }),
    ...buildSection({
      title: 'On deck',
      itemIds: [
        'chainplatesOnDeck',
        'toggles',
        'splitPins',
        'turnbuckleLocking',
        'lowerTerminals',
        'shrouds',
        'forwardStays',
        'furlerDrum',
        'aftStays',
        'addedParts',
        'gooseneck',
      ],
    }),
    ...buildSection({
      title: 'Looking up',
      itemIds: ['mastStraightness', 'viewAloft'],
    }),
  ],
};
