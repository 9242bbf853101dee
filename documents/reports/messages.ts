import type {BoatDetailField} from '../../domain/records/boat';
import {createMessages} from '../../i18n/createMessages';

export const boatDetailMessages = createMessages<BoatDetailField>(
  'boatDetail',
  {
    make: 'Make and model',
    year: 'Year built',
    hullNumber: 'Hull number',
    ownerName: 'Owner',
    insurerName: 'Insurer',
    policyNumber: 'Policy number',
  },
);

export const columnMessages = createMessages('reportColumn', {
  age: 'Age',
  change: 'Change',
  checklist: 'Checklist',
  comments: 'Comments',
  component: 'Component',
  condition: 'Condition',
  correction: 'Correction',
  date: 'Date',
  detail: 'Detail',
  event: 'What happened',
  inspector: 'Inspector and method',
  installed: 'Installed',
  item: 'Item',
  life: 'Expected life',
  material: 'Material',
  measured: 'Measured',
  original: 'Original entry',
  previous: 'Previous',
  reading: 'Reading',
  result: 'Result',
  value: 'Entered as',
});

export const factMessages = createMessages('reportFact', {
  rig: 'Rig',
  spreaders:
    '{total, plural, =0 {Unstayed} one {{counts} spreader} other {{counts} spreaders}}',
  stays: 'Stays',
  rigAge: 'Rig age',
  chainplateAge: 'Chainplate age',
  oldestDate: 'Oldest installed {date}',
  undatedCount: '{count} of {total} undated',
  inspector: 'Inspected by',
  method: 'Method',
  date: 'Inspected on',
  dateRange: '{start} to {end}',
  ageLimit: 'Insurer’s age limit',
  ageLimitYears: '{years, plural, one {# year} other {# years}}',
  wholeInspection: 'The inspection as a whole',
  notRecorded: 'Not recorded',
});

export const limitMessages = createMessages('reportLimit', {
  hiddenParts:
    'A visual inspection cannot see inside terminals, rod heads, covers or furler foils, or the part of a chainplate that is buried in the deck.',
  origin:
    'Made with Stayward from entries on the owner’s phone. Expected life is an estimate from material and age. This record is not a guarantee of the rig’s condition, and does not replace a professional rigger’s survey.',
});
