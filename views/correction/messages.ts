import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('correction', {
  intro:
    'The original stays as it is. Your correction is printed with today’s date, and cannot be changed once saved.',
  note: 'Correction',
  item: 'Item',
  rerate: 'Also re-rate',
  rerateHint: 'A correction alone changes no rating or colour.',
  rerateTarget: 'Component',
  rerateTargetHint: 'You give the new rating after saving.',
  chooseTarget: 'Choose a component',
  mistaken: 'Mark a reading as mistaken',
  mistakenHint:
    'It stays in the report, but is left out of charts and comparisons.',
  mistakenReadings: 'Mistaken readings',
  readingMissing: 'Tick at least one reading.',
  pickerName: '{label}: {value}',
  saved: 'Correction added at the end of the report.',
  notSaved: 'The correction was not saved. Check its text and try again.',
});
