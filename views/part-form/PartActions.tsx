import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {Button} from '../../components/Button';
import {DeleteButton} from '../../components/DeleteButton';
import {Stack} from '../../components/layout/Stack';
import type {Part} from '../../domain/records/quote';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter, useShowToast} from '../../helpers/services';
import {quoteMessages} from '../../i18n/quoteText';
import {useStoreDispatch} from '../../store/hooks';
import {deletePart} from '../../store/quotes/partEditing';
import {messages} from './messages';

export const PartActions: FC<{part: Part}> = ({part: {id, name}}) => {
  const {formatText} = useFormatter();
  const dispatch = useStoreDispatch();
  const showToast = useShowToast();
  const {closeScreen, replaceScreen} = useNavigation();
  const {dirty} = useFormikContext();
  return (
    <Stack gap="sm">
      <Button
        variant="secondary"
        icon="copy"
        label={formatText(quoteMessages.duplicate)}
        onPress={() =>
          dirty
            ? showToast({text: formatText(messages.saveFirst)})
            : replaceScreen('PartForm', {sourcePartId: id})
        }
      />
      <DeleteButton
        label={formatText(messages.delete)}
        confirmation={{
          title: formatText(messages.deleteTitle, {name}),
          message: formatText(messages.deleteText),
        }}
        onDelete={() => {
          dispatch(deletePart(id));
          return closeScreen();
        }}
      />
    </Stack>
  );
};
