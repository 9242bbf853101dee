import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('article', {
  title: 'Article',
  sources: 'Sources',
  caveat:
    'No rigger has reviewed this article, and its sources were only partly checked. Your maker’s instructions come first. If in doubt, ask a rigger.',
  references: 'In the checklists',
  occurrence: '{templateName}, item {number}',
  openChecklists: 'Open checklists',
  inOpenInspection: 'Go to this item in your open inspection',
});

export const drawingMessages = createMessages('article.drawing', {
  masthead: 'Masthead',
  spreader: 'Spreader {number}',
  capShroud: 'V1 cap shroud',
  intermediate: 'D2 intermediate',
  lowers: 'D1F, D1A lowers',
  tang: 'Tang',
  rim: 'Rim',
  sound: 'Sound',
  lengthwiseCrack: 'Cracked\nalong',
  crosswiseCrack: 'Cracked\nacross',
  curved: 'Curved',
  deck: 'Deck',
  bulkhead: 'Bulkhead',
  waterEntry: 'Water gets past\nthe sealant',
  hiddenCrack: 'Crack hidden\nin the deck',
  rustStreak: 'Rust streak',
  equalAngles: 'Right: equal angles',
  drooping: 'Wrong: drooping',
});
