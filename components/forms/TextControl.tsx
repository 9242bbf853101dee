import {useContext, useRef, useState, type FC, type RefObject} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {useFormatter} from '../../helpers/services';
import {
  COMPACT_TARGET_SIZE,
  createThemedStyles,
  SPACING,
  useColors,
} from '../../helpers/theme';
import {FocusedFieldContext} from '../layout/FieldRevealer';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';
import {formMessages} from './formMessages';

const useThemedStyles = createThemedStyles(colors => ({
  input: {
    borderBottomColor: colors.outline,
    borderBottomWidth: 1,
    color: colors.text,
    fontSize: 17,
    minHeight: COMPACT_TARGET_SIZE,
    // The thicker underline is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
  },
  multiline: {maxHeight: 160, minHeight: 64, textAlignVertical: 'top'},
  focused: {borderBottomColor: colors.action, borderBottomWidth: 2},
  invalid: {borderBottomColor: colors.alert, borderBottomWidth: 2},
}));

export interface TextControlProps extends FieldFrameProps, TextInputProps {
  inputRef?: RefObject<TextInput | null>;
}

/** A labelled text input outside a form. Inside one, use `TextField`. */
export const TextControl: FC<TextControlProps> = ({
  label,
  isLabelHidden,
  required,
  hint,
  error,
  inputRef,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) => {
  const styles = useThemedStyles();
  const colors = useColors();
  const {formatText} = useFormatter();
  const defaultRef = useRef<TextInput>(null);
  const ref = inputRef ?? defaultRef;
  const reportFocusedField = useContext(FocusedFieldContext);
  const [isFocused, setIsFocused] = useState(false);
  const requiredHint = required ? formatText(formMessages.required) : undefined;

  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      required={required}
      hint={hint}
      error={error}>
      <TextInput
        ref={ref}
        aria-label={label}
        accessibilityHint={error ?? hint ?? requiredHint}
        keyboardAppearance={colors.isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.secondaryText}
        onFocus={event => {
          setIsFocused(true);
          reportFocusedField(ref.current);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
    </FieldFrame>
  );
};
