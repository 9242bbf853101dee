import type {FC} from 'react';
import {DetailsForm} from '../../components/insurer-form/DetailsForm';
import type {ScreenParams} from '../../device/ports/screens';
import {useStoreSelector} from '../../store/hooks';
import {selectInsurerForm} from '../../store/inspections/insurerForms';
import {FormReview} from './FormReview';
import {useFormEditor} from './useFormEditor';

/** A new form starts with its details and paste. A saved form opens at review. */
export const InsurerForm: FC<ScreenParams['InsurerForm']> = ({formId}) => {
  const form = useStoreSelector(state =>
    formId ? selectInsurerForm(state, formId) : undefined,
  );
  const editor = useFormEditor(form);
  return editor.details.name === '' ? (
    <DetailsForm
      details={editor.details}
      itemCount={0}
      onSubmit={editor.submitDetails}
    />
  ) : (
    <FormReview editor={editor} formId={formId} />
  );
};
