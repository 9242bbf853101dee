import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('boatDeletion', {
  title: 'Delete boat',
  question: 'Delete {name}?',
  warning:
    'This cannot be undone. To put the boat away and keep its records, archive it instead.',
  whatGoes: 'What will go',
  components: 'Components, past and present',
  inspections: 'Inspections and quick ratings',
  readings: 'Tension readings',
  photos: 'Photos',
  quotes: 'Quotes',
  alsoGoes:
    'Its saved PDFs and any unfinished inspection go too. Your parts catalog stays.',
  backUpFirst: 'Export backup first',
  typedName: 'Boat name',
  typedNameHelp: 'Type “{name}” to confirm.',
  deleted: '{name} was deleted.',
});
