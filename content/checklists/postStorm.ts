import type {ChecklistTemplate} from '../../domain/records/checklist';
import {buildSection} from './sections';

export const postStorm: ChecklistTemplate = {
  id: 'postStorm',
  name: 'Post-Storm Damage Check',
  ratingScheme: 'fourState',
  purpose:
    'After a gale, knockdown, crash gybe or lightning: find what high loads have bent, stretched or moved.',
  tools: [
    'Torch',
    'Loupe',
    'Steel rule',
    'Nylon stocking and gloves',
    'Binoculars',
    'Tension gauge, if you have one',
  ],
  items: [
    ...buildSection({
      title: 'Below deck',
      safetyNote:
        'If a stay is loose or broken, take the load off it and set up halyards in its place before you inspect. Stay on deck: never climb a rig you suspect is damaged.',
      itemIds: ['strainedStructure', 'shiftedMast', 'pulledChainplates'],
    }),
    ...buildSection({
      title: 'On deck',
      itemIds: [
        'overloadedFittings',
        'slippedTerminals',
        'damagedStays',
        'lostTension',
        'damagedBoom',
      ],
    }),
    ...buildSection({
      title: 'Looking up',
      itemIds: ['buckledMast', 'displacedAloft'],
    }),
  ],
};
