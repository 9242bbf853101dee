import {createMessages} from './createMessages';

export const commonMessages = createMessages('common', {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  discard: 'Discard',
  done: 'Done',
  edit: 'Edit',
  next: 'Next',
  remove: 'Remove',
  retry: 'Retry',
  save: 'Save',
  undo: 'Undo',
  settings: 'Settings',
  switchBoat: 'Switch boat',
  exportBackup: 'Export backup',
});

export const tabMessages = createMessages('tab', {
  Rig: 'Rig',
  Inspect: 'Inspect',
  History: 'History',
  Learn: 'Learn',
  Parts: 'Parts',
});
