import {useField} from 'formik';
import type {FC} from 'react';
import {CheckboxControl, type CheckboxControlProps} from './CheckboxControl';

interface CheckboxFieldProps extends Omit<
  CheckboxControlProps,
  'checked' | 'onChange'
> {
  name: string;
}

export const CheckboxField: FC<CheckboxFieldProps> = ({
  name,
  ...controlProps
}) => {
  const [{value}, , {setValue}] = useField<boolean>(name);
  return (
    <CheckboxControl checked={value} onChange={setValue} {...controlProps} />
  );
};
