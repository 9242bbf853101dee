import {useField} from 'formik';
import type {FC} from 'react';
import {
  FieldFrame,
  type FieldFrameProps,
} from '../../components/forms/FieldFrame';
import {ListRow} from '../../components/ListRow';
import type {OptionPickerParams} from '../../device/ports/screens';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {messages} from './messages';

interface PickerFieldProps
  extends FieldFrameProps, Pick<OptionPickerParams, 'options'> {
  name: string;
  /** Shown while no option is selected. */
  placeholder?: string;
}

export const PickerField: FC<PickerFieldProps> = ({
  name,
  options,
  placeholder = '',
  ...frameProps
}) => {
  const {formatText} = useFormatter();
  const {openScreen} = useNavigation();
  const [{value}, {error, touched}, {setValue}] = useField<string>(name);
  const {label} = frameProps;
  const selected = options.find(option => option.value === value);
  const title = selected?.label ?? placeholder;
  return (
    <FieldFrame error={touched ? error : undefined} {...frameProps}>
      <ListRow
        title={title}
        description={selected?.description}
        accessibilityLabel={formatText(messages.pickerName, {
          label,
          value: title,
        })}
        onPress={() =>
          openScreen('OptionPicker', {
            title: label,
            options,
            value,
            onSelect: setValue,
          })
        }
      />
    </FieldFrame>
  );
};
