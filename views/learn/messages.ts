import type {ArticleTopic} from '../../content/articles/article';
import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('learn', {
  search: 'Search titles',
  noMatchTitle: 'No title matches',
  noMatchText:
    'Try one word for the part or the job, such as “swage”, “tension” or “winter”.',
  showAll: 'Show all articles',
});

export const topicMessages = createMessages<ArticleTopic>('learn.topic', {
  basics: 'Start here',
  inspecting: 'How to inspect',
  materials: 'Wire, rod and fibre',
  ownership: 'Looking after a rig',
});
