import {getNumberedTitle} from '../itemTitle';
import type {InsurerItemDraft} from './insurerForm';

type Items = readonly InsurerItemDraft[];

export type ItemEdit =
  | {
      type: 'save';
      item: InsurerItemDraft;
      index: number;
      renamesSection: boolean;
    }
  | {
      type:
        | 'moveUp'
        | 'moveDown'
        | 'remove'
        | 'convertToHeading'
        | 'joinToPrevious';
      item: InsurerItemDraft;
    };

/** At a section boundary the item changes section instead of index. */
const moveItem = (
  items: Items,
  item: InsurerItemDraft,
  neighbor: InsurerItemDraft | undefined,
): InsurerItemDraft[] =>
  items.map(other => {
    if (!neighbor) {
      return other;
    }
    if (neighbor.section !== item.section) {
      return other.id === item.id
        ? {...item, section: neighbor.section}
        : other;
    }
    if (other.id === item.id) {
      return neighbor;
    }
    return other === neighbor ? item : other;
  });

const renameSection = (
  items: Items,
  oldSection: string | undefined,
  section: string,
): InsurerItemDraft[] =>
  items.map(item => (item.section === oldSection ? {...item, section} : item));

/** With `adoptsSection`, an item inserted inside a section does not split it. */
const insertItem = (
  items: Items,
  item: InsurerItemDraft,
  index: number,
  adoptsSection: boolean,
): InsurerItemDraft[] => {
  const sections = items
    .slice(Math.max(0, index - 1), index + 1)
    .map(({section}) => section);
  const keepsSection = !adoptsSection || sections.includes(item.section);
  const section = keepsSection ? item.section : (sections[0] ?? item.section);
  return [...items.slice(0, index), {...item, section}, ...items.slice(index)];
};

/** Items that `edit` does not change keep their identity. `save` also adds an item. */
export const applyItemEdit = (
  items: Items,
  edit: ItemEdit,
): InsurerItemDraft[] => {
  const {item} = edit;
  const index = items.findIndex(({id}) => id === item.id);
  // A new item starts in the last section.
  const oldSection = (items[index] ?? items[items.length - 1])?.section;
  const otherItems = items.filter(({id}) => id !== item.id);

  switch (edit.type) {
    case 'save': {
      const others = edit.renamesSection
        ? renameSection(otherItems, oldSection, item.section)
        : otherItems;
      return insertItem(
        others,
        item,
        edit.index,
        item.section === oldSection && edit.index !== index,
      );
    }
    case 'moveUp':
      return moveItem(items, item, items[index - 1]);
    case 'moveDown':
      return moveItem(items, item, items[index + 1]);
    case 'remove':
      return otherItems;
    case 'convertToHeading':
      return [
        ...otherItems.slice(0, index),
        ...renameSection(
          otherItems.slice(index),
          oldSection,
          getNumberedTitle(item),
        ),
      ];
    case 'joinToPrevious':
      return otherItems.map((other, otherIndex) =>
        otherIndex === index - 1
          ? {...other, title: `${other.title} ${getNumberedTitle(item)}`}
          : other,
      );
  }
};
