import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('layout', {
  notSaved: 'Not saved. Free some space on the phone and keep Stayward open.',
  dismiss: 'Dismiss',
  noBoatTitle: 'Know your rig',
  noBoatText:
    'Tell Stayward how your boat is rigged and it lists every wire and fitting, ready to inspect. Everything stays on this phone.',
  addFirstBoat: 'Add your first boat',
  archivedTitle: 'All your boats are archived',
  archivedText: 'Their records are kept. Restore a boat or add another.',
  showBoats: 'Show boats',
});
