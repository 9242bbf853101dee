import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('inspect', {
  checklists: 'Checklists',
  insurance: 'For your insurer',
  neverDone: '{count, plural, one {# item} other {# items}} · Not done yet',
  lastDone: '{count, plural, one {# item} other {# items}} · Last done {date}',
  lastDoneInPart: '{lastDone}, {checkedCount}',
  tools: 'Bring: {tools}',
  editForm: 'Edit {name}',
  addForm: 'Add your insurer’s form',

  inProgress: 'In progress',
  started: 'Started {date} · {answered} of {total} answered',
  resume: 'Resume',
  openTitle: '{name} is not finished',
  openMessage: 'A boat has one inspection open at a time.',
  completed: '{name} is saved in History.',

  noticeTitle: 'Before you start',
  noticeMessage:
    'Many insurers want a rig inspection by a professional rigger or surveyor. Ask yours whether it accepts an owner’s inspection.',
  noticeStart: 'Start inspection',

  discardTitle: 'Discard {name}?',
  discardNothing: 'Nothing has been recorded in it.',
  discardContents: 'This deletes {contents}.',
  discardKeepable:
    'You can keep its {defects, plural, =0 {tension readings} other {{readings, plural, =0 {} other {tension readings, and its }}defects, with their photos, as quick ratings}}.',
  discardAndKeep:
    'Discard, but keep the {defects, plural, =0 {readings} other {defects{readings, plural, =0 {} other { and readings}}}}',
  discardEverything: 'Discard everything',
});

export const contentMessages = createMessages('inspect.content', {
  answers: '{count, plural, one {# answer} other {# answers}}',
  defects: '{count, plural, one {# defect} other {# defects}}',
  notes: '{count, plural, one {# note} other {# notes}}',
  photos: '{count, plural, one {# photo} other {# photos}}',
  readings:
    '{count, plural, one {# tension reading} other {# tension readings}}',
  diameters: '{count, plural, one {# diameter} other {# diameters}}',
});
