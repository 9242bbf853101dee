import type {ChecklistTemplate} from '../../domain/records/checklist';
import {aloftSection, belowDeckSection, seasonal} from './seasonal';
import {buildSection} from './sections';

export const annual: ChecklistTemplate = {
  id: 'annual',
  name: 'Annual Deep Inspection',
  ratingScheme: 'fourState',
  purpose:
    'The seasonal round plus dye penetrant, wire diameters, tension readings and drawn pins. Best in autumn, with time to repair.',
  tools: [
    'Tension gauge',
    'Callipers',
    'Dye penetrant kit',
    'Deck sealant',
    ...seasonal.tools,
  ],
  items: [
    ...buildSection({
      ...belowDeckSection,
      itemIds: ['serviceRecords', ...belowDeckSection.itemIds],
    }),
    // Measurements come first, because later items disturb the turnbuckles.
    ...buildSection({
      title: 'On deck: stays',
      itemIds: [
        'tensionReadings',
        'wireDiameter',
        'stockingTest',
        'rodStays',
        'dyneemaStays',
        'pboStays',
        'backstayAdjuster',
        'addedParts',
      ],
    }),
    ...buildSection({
      title: 'On deck: fittings',
      itemIds: [
        'stemhead',
        'bowsprit',
        'backstayFitting',
        'chainplatesOnDeck',
        'chainplateDyeTest',
        'chainplatesInDeck',
        'toggles',
        'clevisPins',
        'splitPins',
        'turnbuckleThreads',
        'turnbuckleLocking',
        'swageMagnification',
        'swageStraightness',
        'terminalDyeTest',
      ],
    }),
    ...buildSection({
      title: 'On deck: spars and gear',
      itemIds: [
        'furlerDrum',
        'furlerFoil',
        'mastStraightness',
        'mastCorrosion',
        'freestandingMast',
        'mastFasteners',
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
