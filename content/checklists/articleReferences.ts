import {groupByKey} from '../../domain/collections';
import {BUNDLED_TEMPLATES} from '.';
import {ITEM_DEFINITIONS} from './items';

interface ArticleReference {
  itemId: string;
  title: string;
  /** `number` is the item's own number, or its one-based position. */
  occurrences: {templateName: string; number: string}[];
}

/** The bundled items that link to `articleId`. */
export const listArticleReferences = (
  articleId: string,
): ArticleReference[] => {
  const occurrencesByItemId = groupByKey(
    Object.values(BUNDLED_TEMPLATES).flatMap(({name, items}) =>
      items.map((item, index) => ({
        itemId: item.id,
        templateName: name,
        number: item.number ?? String(index + 1),
      })),
    ),
    ({itemId}) => itemId,
  );
  return Object.entries(ITEM_DEFINITIONS)
    .filter(([, definition]) => definition.articleId === articleId)
    .map(([itemId, {title}]) => ({
      itemId,
      title,
      occurrences: occurrencesByItemId.get(itemId) ?? [],
    }));
};
