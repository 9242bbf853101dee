import type {FC} from 'react';
import {IconButton} from '../../components/icons/IconButton';
import {PageSection} from '../../components/layout/PageSection';
import {Stack} from '../../components/layout/Stack';
import {ListRow} from '../../components/ListRow';
import {Typography} from '../../components/Typography';
import type {Id} from '../../domain/records/common';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {useColors} from '../../helpers/theme';
import {useConfirmDeletion} from '../../helpers/useConfirm';
import {titleMessages} from '../../i18n/commonMessages';
import {useStoreDispatch} from '../../store/hooks';
import {insurerFormDeleted} from '../../store/inspections/insurerForms';
import {messages} from './messages';
import type {FormEditor} from './useFormEditor';

export const ReviewHeader: FC<{editor: FormEditor; formId?: Id}> = ({
  editor,
  formId,
}) => {
  const {formatText} = useFormatter();
  const {openScreen, closeScreen} = useNavigation();
  const colors = useColors();
  const confirmDeletion = useConfirmDeletion();
  const dispatch = useStoreDispatch();
  const {details, items} = editor;
  const {pass, attention, fail} = details.ratingLabels;
  const itemCount = items.length;

  const openNewItem = (): Promise<void> =>
    openScreen('InsurerFormItem', {
      item: editor.createItem({section: items[itemCount - 1]?.section}),
      index: itemCount,
      itemCount,
      canBecomeHeading: false,
      onEdit: editor.editItem,
    });

  const requestDeletion = async (id: Id): Promise<void> => {
    const isConfirmed = await confirmDeletion({
      title: formatText(messages.deleteTitle, {name: details.name}),
      message: formatText(messages.deleteMessage),
    });
    if (isConfirmed) {
      dispatch(insurerFormDeleted(id));
      await closeScreen();
    }
  };

  return (
    <Stack gap="sm">
      <ListRow
        title={details.name}
        description={`${details.insurerName}\n${pass} · ${attention} · ${fail}`}
        onPress={() =>
          openScreen('InsurerFormDetails', {
            details,
            itemCount,
            onSubmit: editor.submitDetails,
          })
        }
        actions={
          formId ? (
            <IconButton
              icon="delete"
              color={colors.alert}
              label={formatText(messages.deleteForm)}
              onPress={() => requestDeletion(formId)}
            />
          ) : undefined
        }>
        <Typography variant="label" color={colors.action}>
          {formatText(messages.editDetails)}
        </Typography>
      </ListRow>
      <PageSection
        title={formatText(messages.itemCount, {count: itemCount})}
        action={{
          label: formatText(titleMessages.addItem),
          icon: 'plus',
          onPress: openNewItem,
        }}>
        <Typography variant="secondary">
          {formatText(messages.reviewHint)}
        </Typography>
      </PageSection>
    </Stack>
  );
};
