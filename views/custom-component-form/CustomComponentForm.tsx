import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {object} from 'yup';
import {FormScreen} from '../../components/forms/FormScreen';
import {createOptions} from '../../components/forms/option';
import {RadioField} from '../../components/forms/RadioField';
import {createRequiredTextSchema} from '../../components/forms/schemas';
import {TextField} from '../../components/forms/TextField';
import type {ScreenParams} from '../../device/ports/screens';
import {
  FITTING_KINDS,
  SIDES,
  STAY_KINDS,
  type ComponentKind,
  type Side,
} from '../../domain/records/component';
import {getMastKey} from '../../domain/rig/layout';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {commonMessages, titleMessages} from '../../i18n/commonMessages';
import {formatMastName} from '../../i18n/componentNames';
import {
  componentFieldMessages,
  kindMessages,
  sideMessages,
} from '../../i18n/vocabulary';
import {customRoleMessages} from '../boat-setup/messages';
import {messages} from './messages';

const CUSTOM_ROLES = ['customPart', 'customStay'] as const;
const NO_STAY = '';

type CustomComponentFormProps = ScreenParams['CustomComponentForm'];

interface CustomValues {
  label: string;
  role: (typeof CUSTOM_ROLES)[number];
  kind: ComponentKind;
  mastKey: string;
  side: Side;
  stayKey: string;
}

const INITIAL_VALUES: CustomValues = {
  label: '',
  role: 'customPart',
  kind: 'other',
  mastKey: 'main',
  side: 'center',
  stayKey: NO_STAY,
};

const PositionFields: FC<Omit<CustomComponentFormProps, 'onSave'>> = ({
  rig,
  stays,
}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const {values, setFieldValue} = useFormikContext<CustomValues>();
  const isCustomStay = values.role === 'customStay';
  const kinds: ComponentKind[] = [
    ...(isCustomStay ? STAY_KINDS : FITTING_KINDS),
    'other',
  ];
  const stayOptions = stays
    .filter(
      ({slot}) => slot.mastKey === values.mastKey && slot.side === values.side,
    )
    .map(({slot}) => ({value: slot.key, label: slot.label}));
  const clearStay = (): void => {
    setFieldValue('stayKey', NO_STAY);
  };

  return (
    <>
      <RadioField
        name="role"
        label={formatText(messages.category)}
        hint={isCustomStay ? formatText(messages.customStayHelp) : undefined}
        options={createOptions(formatter, CUSTOM_ROLES, customRoleMessages)}
        onChange={() => {
          setFieldValue('kind', 'other');
          clearStay();
        }}
      />
      <RadioField
        name="kind"
        label={formatText(componentFieldMessages.type)}
        options={createOptions(formatter, kinds, kindMessages)}
      />
      {rig.masts.length > 1 && (
        <RadioField
          name="mastKey"
          label={formatText(messages.mast)}
          options={rig.masts.map(mast => ({
            value: getMastKey(mast),
            label: formatMastName(formatter, mast),
          }))}
          onChange={clearStay}
        />
      )}
      <RadioField
        name="side"
        label={formatText(messages.side)}
        options={createOptions(formatter, SIDES, sideMessages)}
        onChange={clearStay}
      />
      {!isCustomStay && stayOptions.length > 0 && (
        <RadioField
          name="stayKey"
          label={formatText(messages.fittedTo)}
          options={[
            {value: NO_STAY, label: formatText(messages.noStay)},
            ...stayOptions,
          ]}
        />
      )}
    </>
  );
};

/** Adds a component that no rig type or variation generates. */
export const CustomComponentForm: FC<CustomComponentFormProps> = ({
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
      initialValues={INITIAL_VALUES}
      schema={object({label: createRequiredTextSchema(formatter, 'name')})}
      onSubmit={addComponent}>
      <TextField
        required
        autoFocus
        name="label"
        label={formatText(componentFieldMessages.name)}
      />
      <PositionFields rig={rig} stays={stays} />
    </FormScreen>
  );
};
