import {aloftItems} from './aloft';
import {deckFittingItems} from './deckFittings';
import {hullAttachmentItems} from './hullAttachments';
import {quickCheckItems} from './quickChecks';
import {runningGearItems} from './runningGear';
import {sparItems} from './spars';
import {stayItems} from './stays';
import {staySurveyItems} from './staySurvey';
import {stormDamageItems} from './stormDamage';

/** Keys are item ids. */
export const ITEM_DEFINITIONS = {
  ...aloftItems,
  ...deckFittingItems,
  ...hullAttachmentItems,
  ...quickCheckItems,
  ...runningGearItems,
  ...sparItems,
  ...stayItems,
  ...staySurveyItems,
  ...stormDamageItems,
};

export type ItemId = keyof typeof ITEM_DEFINITIONS;
