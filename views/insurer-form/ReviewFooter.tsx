import type {FC} from 'react';
import {DoubleTapGuard} from '../../components/DoubleTapGuard';
import {FieldError} from '../../components/forms/FieldError';
import {ActionBar} from '../../components/layout/ActionBar';
import {
  findItemsError,
  INSURER_FORM_LIMITS,
  isItemTooLong,
} from '../../domain/insurerForms/insurerForm';
import type {Id} from '../../domain/records/common';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {useDiscardGuard} from '../../helpers/useDiscardGuard';
import {useExclusiveCallback} from '../../helpers/useExclusiveCallback';
import {commonMessages} from '../../i18n/commonMessages';
import {useStoreDispatch} from '../../store/hooks';
import {saveInsurerForm} from '../../store/inspections/insurerForms';
import {saveErrorMessages} from './messages';
import type {FormEditor} from './useFormEditor';

export const ReviewFooter: FC<{editor: FormEditor; formId?: Id}> = ({
  editor: {details, items, previous, undoChange},
  formId,
}) => {
  const {formatText} = useFormatter();
  const {closeScreen} = useNavigation();
  const dispatch = useStoreDispatch();
  const requestClose = useDiscardGuard(previous !== undefined);
  const error = findItemsError(items);
  // Undoing a new form's first step would discard its details and paste.
  const canUndo = previous !== undefined && previous.details.name !== '';

  const saveForm = useExclusiveCallback(async () => {
    if (dispatch(saveInsurerForm({...details, items}, formId)).ok) {
      await closeScreen();
    }
  });

  // Save appears where Next was, so a double tap on Next would skip the review.
  return (
    <DoubleTapGuard pageIndex={0}>
      {error && (
        <FieldError
          text={formatText(saveErrorMessages[error], {
            limit: INSURER_FORM_LIMITS.itemCount,
            position: items.findIndex(isItemTooLong) + 1,
          })}
        />
      )}
      <ActionBar
        actions={[
          {label: formatText(commonMessages.cancel), onPress: requestClose},
          {
            label: formatText(commonMessages.undo),
            disabled: !canUndo,
            onPress: undoChange,
          },
          {
            label: formatText(commonMessages.save),
            disabled: error !== undefined,
            onPress: saveForm,
          },
        ]}
      />
    </DoubleTapGuard>
  );
};
