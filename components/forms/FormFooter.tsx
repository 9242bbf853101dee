import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {useFormatter} from '../../helpers/services';
import {useExclusiveCallback} from '../../helpers/useExclusiveCallback';
import {commonMessages} from '../../i18n/commonMessages';
import {ActionBar} from '../layout/ActionBar';
import {FieldError} from './FieldError';
import {formMessages} from './formMessages';

interface FormFooterProps {
  /** Defaults to Save. */
  submitLabel?: string;
  /** Replaces the general message that follows a rejected submit. */
  error?: string;
  onCancel: () => void;
}

export const FormFooter: FC<FormFooterProps> = ({
  submitLabel,
  error,
  onCancel,
}) => {
  const {formatText} = useFormatter();
  const {isValid, submitCount, submitForm} = useFormikContext();
  // Formik's isSubmitting changes a render too late to stop a double tap.
  const submitOnce = useExclusiveCallback(submitForm);
  return (
    <>
      {submitCount > 0 && !isValid && (
        <FieldError text={error ?? formatText(formMessages.hasErrors)} />
      )}
      <ActionBar
        actions={[
          {label: formatText(commonMessages.cancel), onPress: onCancel},
          {
            label: submitLabel ?? formatText(commonMessages.save),
            onPress: submitOnce,
          },
        ]}
      />
    </>
  );
};
