import {deckFittingItems} from './deckFittings';
import {hullAttachmentItems} from './hullAttachments';
import {quickCheckItems} from './quickChecks';
import {runningGearItems} from './runningGear';
import {sparItems} from './spars';

/** Keys are item ids. Stored answers refer to them, so never rename one. */
export const ITEM_DEFINITIONS = {
  ...deckFittingItems,
  ...hullAttachmentItems,
  ...quickCheckItems,
  ...runningGearItems,
  ...sparItems,
};

export type ItemId = keyof typeof ITEM_DEFINITIONS;
