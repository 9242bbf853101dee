import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('rigDiagram', {
  view: 'View',
  mast: 'Mast',
  wholeBoat: 'Whole boat',
  asternHelp: 'The mark at the foot of a stay is its worst fitting.',
  overviewHelp:
    'Tap a mast for a closer look. The mark under it is its worst stay or fitting.',
  whichOne: 'Which one?',
  bothSides: '{name}, both sides',
  fittings: '{name}, fittings',
  withStatus: '{name}, {status}',
  outsideView: 'Not in this view',
  unpositioned: 'Not on the diagram',
});
