import {
  useCallback,
  useEffect,
  useRef,
  type FC,
  type ReactElement,
} from 'react';
import {PageList} from '../../components/layout/PageList';
import type {InsurerItemDraft} from '../../domain/insurerForms/insurerForm';
import {useNavigation} from '../../helpers/navigation';
import {ItemRow} from './ItemRow';
import type {FormEditor} from './useFormEditor';

export const ItemList: FC<{editor: FormEditor; header: ReactElement}> = ({
  editor: {items, editItem},
  header,
}) => {
  const {openScreen} = useNavigation();
  // Read through a ref, so that an edit renders only the rows that it changes.
  const itemsRef = useRef(items);
  useEffect(() => {
    itemsRef.current = items;
  }, [items]);

  const openItem = useCallback(
    (item: InsurerItemDraft): Promise<void> => {
      const index = itemsRef.current.indexOf(item);
      return openScreen('InsurerFormItem', {
        item,
        index,
        itemCount: itemsRef.current.length,
        canBecomeHeading: itemsRef.current[index + 1]?.section === item.section,
        onEdit: editItem,
      });
    },
    [editItem, openScreen],
  );

  return (
    <PageList
      data={items}
      keyExtractor={({id}) => id}
      ListHeaderComponent={header}
      renderItem={({item, index}) => (
        <ItemRow
          item={item}
          startsSection={item.section !== (items[index - 1]?.section ?? '')}
          isFirst={index === 0}
          isLast={index === items.length - 1}
          onOpen={openItem}
          onEdit={editItem}
        />
      )}
    />
  );
};
