import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {createOptions} from '../../components/forms/option';
import {RadioField} from '../../components/forms/RadioField';
import type {ScreenParams} from '../../device/ports/screens';
import {
  FITTING_KINDS,
  SIDES,
  STAY_KINDS,
  type ComponentKind,
} from '../../domain/records/component';
import {getMastKey} from '../../domain/rig/layout';
import {useFormatter} from '../../helpers/services';
import {formatMastName} from '../../i18n/componentNames';
import {
  componentFieldMessages,
  kindMessages,
  sideMessages,
} from '../../i18n/vocabulary';
import {CUSTOM_ROLES, NO_STAY, type CustomValues} from './customValues';
import {customRoleMessages, messages} from './messages';

type PositionFieldsProps = Omit<ScreenParams['CustomComponentForm'], 'onSave'>;

export const PositionFields: FC<PositionFieldsProps> = ({rig, stays}) => {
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
