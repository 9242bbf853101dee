import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('about', {
  title: 'About',
  appName: 'Stayward',
  version: 'Version {version}',
  guidanceTitle: 'Stayward is not a rigger',
  guidance:
    'The checklists and articles have not been reviewed by a rigger, and they do not replace one. Stayward records what you saw. It cannot tell you that a rig is safe. Follow the maker’s instructions first.',
  privacyTitle: 'Privacy',
  privacy:
    'Stayward has no account, makes no network connection and collects nothing. Your records and photos stay on this phone until you share a report or export a backup. On an iPhone, your own device backup may include them. Keep a backup somewhere else: it is what survives a lost phone.',
  librariesTitle: 'Open-source libraries',
});
