import {
  FormikProvider,
  useFormik,
  type FormikHelpers,
  type FormikValues,
} from 'formik';
import type {ReactElement, ReactNode} from 'react';
import type {AnyObjectSchema} from 'yup';
import {useFormatter} from '../../helpers/services';
import {useDiscardGuard} from '../../helpers/useDiscardGuard';
import {useExclusiveCallback} from '../../helpers/useExclusiveCallback';
import {commonMessages} from '../../i18n/commonMessages';
import {ActionBar} from '../layout/ActionBar';
import {PageScroll} from '../layout/PageScroll';
import {Screen} from '../layout/Screen';
import {FieldError} from './FieldError';
import {formMessages} from './formMessages';

interface FormScreenProps<TValues> {
  title: string;
  subtitle?: string;
  initialValues: TValues;
  schema: AnyObjectSchema;
  /** Receives the values as typed, untrimmed. It saves and closes the screen. */
  onSubmit: (values: TValues, helpers: FormikHelpers<TValues>) => Promise<void>;
  submitLabel?: string;
  /** Set when `children` is a `PageList`, which scrolls itself. */
  hasList?: boolean;
  children: ReactNode;
}

/** A page with Cancel and Save. Back and Cancel ask before losing changes. */
export const FormScreen = <TValues extends FormikValues>({
  title,
  subtitle,
  initialValues,
  schema,
  onSubmit,
  submitLabel,
  hasList,
  children,
}: FormScreenProps<TValues>): ReactElement => {
  const {formatText} = useFormatter();
  const form = useFormik({initialValues, validationSchema: schema, onSubmit});
  const requestClose = useDiscardGuard(form.dirty);
  // Formik's isSubmitting changes a render too late to stop a double tap.
  const submitOnce = useExclusiveCallback(form.submitForm);

  const footer = (
    <>
      {form.submitCount > 0 && !form.isValid && (
        <FieldError text={formatText(formMessages.hasErrors)} />
      )}
      <ActionBar
        actions={[
          {label: formatText(commonMessages.cancel), onPress: requestClose},
          {
            label: submitLabel ?? formatText(commonMessages.save),
            onPress: submitOnce,
          },
        ]}
      />
    </>
  );

  return (
    <FormikProvider value={form}>
      <Screen title={title} subtitle={subtitle} footer={footer}>
        {hasList ? children : <PageScroll>{children}</PageScroll>}
      </Screen>
    </FormikProvider>
  );
};
