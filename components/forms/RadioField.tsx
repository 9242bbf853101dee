import {useField} from 'formik';
import type {ReactElement} from 'react';
import {RadioControl, type RadioControlProps} from './RadioControl';

interface RadioFieldProps<TValue> extends Omit<
  RadioControlProps<TValue>,
  'value' | 'onChange' | 'error'
> {
  name: string;
  /** Called after the form value is set. */
  onChange?: (value: TValue) => void;
}

export const RadioField = <TValue extends string | number | boolean>({
  name,
  onChange,
  ...controlProps
}: RadioFieldProps<TValue>): ReactElement => {
  const [{value}, {error, touched}, {setValue}] = useField<TValue | undefined>(
    name,
  );
  const selectValue = async (nextValue: TValue): Promise<void> => {
    await setValue(nextValue);
    onChange?.(nextValue);
  };
  return (
    <RadioControl
      value={value}
      error={touched ? error : undefined}
      onChange={selectValue}
      {...controlProps}
    />
  );
};
