import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('rigSummary', {title: 'Rig summary'});
