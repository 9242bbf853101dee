import {createMessages} from './createMessages';

export const commonMessages = createMessages('common', {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  discard: 'Discard',
  done: 'Done',
  edit: 'Edit',
  finishLater: 'Finish later',
  keepEditing: 'Keep editing',
  next: 'Next',
  restore: 'Restore',
  retry: 'Retry',
  save: 'Save',
  share: 'Share',
  undo: 'Undo',
  unknown: 'Unknown',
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

/** Screen titles that also label a button on another screen. */
export const titleMessages = createMessages('title', {
  addBoat: 'Add a boat',
  addComponent: 'Add component',
  addCorrection: 'Add correction',
  addGaugePoints: 'Add gauge points',
  addItem: 'Add item',
  addTension: 'Add tension',
  allItems: 'All items',
  boatDetails: 'Boat details',
  due: 'What is due',
  quickRate: 'Quick rate',
  replace: 'Replace',
  rerig: 'Re-rig',
  rigSummary: 'Rig summary',
});
