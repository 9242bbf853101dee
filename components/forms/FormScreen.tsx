import {
  FormikProvider,
  useFormik,
  type FormikHelpers,
  type FormikValues,
} from 'formik';
import type {ReactElement, ReactNode} from 'react';
import type {AnyObjectSchema} from 'yup';
import {useDiscardGuard} from '../../helpers/useDiscardGuard';
import {PageScroll} from '../layout/PageScroll';
import {Screen} from '../layout/Screen';
import {FormFooter} from './FormFooter';

interface FormScreenProps<TValues> {
  title: string;
  subtitle?: string;
  initialValues: TValues;
  schema: AnyObjectSchema;
  /** Receives the values as typed, untrimmed. It saves and closes the screen. */
  onSubmit: (values: TValues, helpers: FormikHelpers<TValues>) => Promise<void>;
  submitLabel?: string;
  /** False when `children` fill the page themselves, as a `PageList` does. */
  isScrollable?: boolean;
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
  isScrollable = true,
  children,
}: FormScreenProps<TValues>): ReactElement => {
  const form = useFormik({initialValues, validationSchema: schema, onSubmit});
  const requestClose = useDiscardGuard(form.dirty);

  return (
    <FormikProvider value={form}>
      <Screen
        title={title}
        subtitle={subtitle}
        footer={
          <FormFooter submitLabel={submitLabel} onCancel={requestClose} />
        }>
        {isScrollable ? <PageScroll>{children}</PageScroll> : children}
      </Screen>
    </FormikProvider>
  );
};
