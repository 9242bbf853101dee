import {useField, useFormikContext} from 'formik';
import {useEffect, useRef, type FC} from 'react';
import type {TextInput} from 'react-native';
import {TextControl, type TextControlProps} from './TextControl';

export interface TextFieldProps extends Omit<TextControlProps, 'value'> {
  /** The formik path of a string value, with dots: `stays.0.label`. */
  name: string;
}

const listErrorPaths = (errors: object): string[] =>
  Object.entries(errors).flatMap(([key, error]: [string, unknown]) => {
    if (typeof error === 'object' && error !== null) {
      return listErrorPaths(error).map(path => `${key}.${path}`);
    }
    return error ? [key] : [];
  });

export const TextField: FC<TextFieldProps> = ({
  name,
  inputRef,
  onChangeText,
  onBlur,
  ...controlProps
}) => {
  const [{value}, {error, touched}, {setValue, setTouched}] =
    useField<string>(name);
  const {errors, isSubmitting, submitCount} = useFormikContext();
  const defaultRef = useRef<TextInput>(null);
  const ref = inputRef ?? defaultRef;
  const handledSubmitCountRef = useRef(submitCount);

  // Focusing the first invalid field after a rejected submit scrolls it into view.
  useEffect(() => {
    if (isSubmitting || handledSubmitCountRef.current === submitCount) {
      return;
    }
    handledSubmitCountRef.current = submitCount;
    if (listErrorPaths(errors)[0] === name) {
      ref.current?.focus();
    }
  }, [errors, isSubmitting, name, ref, submitCount]);

  return (
    <TextControl
      inputRef={ref}
      value={value}
      error={touched ? error : undefined}
      onChangeText={text => {
        setValue(text);
        onChangeText?.(text);
      }}
      onBlur={event => {
        // An empty field is reported on submit, so leaving it shifts no layout.
        if (value !== '') {
          setTouched(true);
        }
        onBlur?.(event);
      }}
      {...controlProps}
    />
  );
};
