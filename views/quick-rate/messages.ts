import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('quickRate', {
  latestRating: 'Latest: {latestRating}',
  pendingDefect: 'Rated {rating} on {date} in the unfinished inspection.',
  notFitted: 'This component is no longer fitted, so it cannot be rated.',
});
