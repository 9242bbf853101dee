import type {FC} from 'react';
import {object} from 'yup';
import {FormScreen} from '../../components/forms/FormScreen';
import {createRequiredTextSchema} from '../../components/forms/schemas';
import {TextField} from '../../components/forms/TextField';
import type {ScreenParams} from '../../device/ports/screens';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {commonMessages, titleMessages} from '../../i18n/commonMessages';
import {componentFieldMessages} from '../../i18n/vocabulary';
import {
  INITIAL_CUSTOM_VALUES,
  NO_STAY,
  type CustomValues,
} from './customValues';
import {PositionFields} from './PositionFields';

/** Adds a component that no rig type or variation generates. */
export const CustomComponentForm: FC<ScreenParams['CustomComponentForm']> = ({
  rig,
  stays,
  onSave,
}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const {closeScreen} = useNavigation();

  const addComponent = async ({
    stayKey,
    ...values
  }: CustomValues): Promise<void> => {
    const slot = {...values, label: values.label.trim(), isDefault: true};
    onSave(
      stayKey === NO_STAY ? slot : {...slot, role: 'stayFitting', stayKey},
    );
    await closeScreen();
  };

  return (
    <FormScreen
      title={formatText(titleMessages.addComponent)}
      submitLabel={formatText(commonMessages.done)}
      initialValues={INITIAL_CUSTOM_VALUES}
      schema={object({label: createRequiredTextSchema(formatter, 'name')})}
      onSubmit={addComponent}>
      <TextField
        required
        autoFocus
        name="label"
        label={formatText(componentFieldMessages.label)}
      />
      <PositionFields rig={rig} stays={stays} />
    </FormScreen>
  );
};
