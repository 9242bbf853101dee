import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {Button} from '../../components/Button';
import {FormScreen} from '../../components/forms/FormScreen';
import {createIntegerFormat} from '../../components/forms/inputFormats';
import {IntegerField} from '../../components/forms/IntegerField';
import {TextField} from '../../components/forms/TextField';
import {Stack} from '../../components/layout/Stack';
import type {ScreenParams} from '../../device/ports/screens';
import type {ItemEdit} from '../../domain/insurerForms/itemEdits';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {useExclusiveCallback} from '../../helpers/useExclusiveCallback';
import {commonMessages, titleMessages} from '../../i18n/commonMessages';
import {SectionField, TargetsField} from './ItemFields';
import {createItemSchema, toItem, type ItemValues} from './itemValues';
import {messages} from './messages';

interface EditButtonProps {
  type: 'convertToHeading' | 'joinToPrevious' | 'remove';
  onEdit: (edit: ItemEdit) => void;
}

const EditButton: FC<EditButtonProps> = ({type, onEdit}) => {
  const {formatText} = useFormatter();
  const {values} = useFormikContext<ItemValues>();
  return (
    <Button
      variant={type === 'remove' ? 'destructive' : 'secondary'}
      label={formatText(messages[type])}
      onPress={() => onEdit({type, item: toItem(values)})}
    />
  );
};

export const InsurerFormItem: FC<ScreenParams['InsurerFormItem']> = ({
  item,
  index,
  itemCount,
  canBecomeHeading,
  onEdit,
}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const {closeScreen} = useNavigation();
  const isNew = index === itemCount;
  const positionRange = {min: 1, max: isNew ? itemCount + 1 : itemCount};
  const positionFormat = createIntegerFormat(formatter, positionRange);

  const submitEdit = useExclusiveCallback(async (edit: ItemEdit) => {
    onEdit(edit);
    await closeScreen();
  });

  return (
    <FormScreen<ItemValues>
      title={formatText(isNew ? titleMessages.addItem : messages.editItem)}
      initialValues={{
        ...item,
        position: positionFormat.toText(index + 1),
        renamesSection: false,
      }}
      schema={createItemSchema(formatter).shape({
        position: positionFormat.schema,
      })}
      submitLabel={formatText(commonMessages.done)}
      onSubmit={values =>
        submitEdit({
          type: 'save',
          item: toItem(values),
          index: positionFormat.getValue(values.position) - 1,
          renamesSection: values.renamesSection,
        })
      }>
      <TextField
        required
        multiline
        autoFocus={isNew}
        name="title"
        label={formatText(messages.wording)}
      />
      <TargetsField />
      <TextField
        name="number"
        autoCorrect={false}
        label={formatText(messages.number)}
      />
      <SectionField canRename={!isNew} />
      <IntegerField
        required
        name="position"
        range={positionRange}
        label={formatText(messages.position)}
      />
      {!isNew && (
        <Stack gap="sm">
          {canBecomeHeading && (
            <EditButton type="convertToHeading" onEdit={submitEdit} />
          )}
          {index > 0 && (
            <EditButton type="joinToPrevious" onEdit={submitEdit} />
          )}
          <EditButton type="remove" onEdit={submitEdit} />
        </Stack>
      )}
    </FormScreen>
  );
};
