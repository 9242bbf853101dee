import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('plannedComponentForm', {
  editComponentTitle: 'Edit component',
  bothSides: 'Change port and starboard together',
  savedComponentHelp:
    'To change its material, date or size, open it from the Rig tab.',
});
