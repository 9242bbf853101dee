import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('tensionSheet', {
  restored:
    'This sheet was left unfinished and is not saved yet. Check its date.',
  readings: 'Readings',
  skipHelp: 'Leave a stay blank if you did not measure it.',
  noReadings: 'Enter at least one reading.',
  invalidReadings: 'Not saved yet. Check {names}.',
  saved:
    '{count, plural, one {# reading} other {# readings}} saved{flaggedCount, plural, =0 {} other {, # flagged}}.',
  compare: 'Compare',
  draftKept: 'Tension sheet kept as a draft.',
  cancelTitle: 'Leave the tension sheet?',
  cancelMessage: 'Its readings have not been saved.',
});
