import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('componentSelection', {
  allStays: 'All stays',
  allShrouds: 'All shrouds',
  mastStays: '{mast} stays',
  turnbuckle: 'Their turnbuckles',
  toggle: 'Their toggles',
  chainplate: 'Their chainplates',
});
