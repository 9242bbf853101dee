import {useField} from 'formik';
import type {FC} from 'react';
import {object, string} from 'yup';
import {DiameterField} from '../../components/forms/DiameterField';
import {FormScreen} from '../../components/forms/FormScreen';
import {
  createIntegerFormat,
  useDiameterFormat,
  useInstallDateFormat,
  useLengthFormat,
} from '../../components/forms/inputFormats';
import {InstallDateField} from '../../components/forms/InstallDateField';
import {IntegerField} from '../../components/forms/IntegerField';
import {LengthField} from '../../components/forms/LengthField';
import {createOptions} from '../../components/forms/option';
import {RadioField} from '../../components/forms/RadioField';
import {createRequiredTextSchema} from '../../components/forms/schemas';
import {TextField} from '../../components/forms/TextField';
import {PageSection} from '../../components/layout/PageSection';
import {Screen} from '../../components/layout/Screen';
import {Typography} from '../../components/Typography';
import type {ScreenParams} from '../../device/ports/screens';
import {DEFAULT_LIFESPAN_YEARS, LIFESPAN_RANGE_YEARS} from '../../domain/age';
import {MATERIALS, type Material} from '../../domain/records/component';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {formatComponentName} from '../../i18n/componentNames';
import {componentFieldMessages, materialMessages} from '../../i18n/vocabulary';
import {editComponent} from '../../store/rig/componentEditing';
import {selectComponent} from '../../store/rig/components';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectRig} from '../../store/rig/rig';
import {messages} from './messages';

const LifespanField: FC = () => {
  const {formatText} = useFormatter();
  const [{value: material}] = useField<Material>('material');
  return (
    <IntegerField
      name="lifespan"
      label={formatText(componentFieldMessages.lifespan)}
      range={LIFESPAN_RANGE_YEARS}
      required={material === 'other'}
      hint={
        material === 'other'
          ? undefined
          : formatText(messages.lifespanHint, {
              years: DEFAULT_LIFESPAN_YEARS[material],
            })
      }
    />
  );
};

export const ComponentForm: FC<ScreenParams['ComponentForm']> = ({
  componentId,
}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const dispatch = useStoreDispatch();
  const {closeScreen} = useNavigation();
  const dateFormat = useInstallDateFormat();
  const diameterFormat = useDiameterFormat();
  const lengthFormat = useLengthFormat();
  const lifespanFormat = createIntegerFormat(formatter, LIFESPAN_RANGE_YEARS);
  const component = useStoreSelector(state =>
    selectComponent(state, componentId),
  );
  const rig = useStoreSelector(
    state => component && selectRig(state, component.boatId),
  );
  if (!component || !rig) {
    return <Screen title={formatText(messages.title)} />;
  }

  const initialValues = {
    label: component.label,
    material: component.material,
    installDate: dateFormat.toText(component.installDate),
    lifespan: component.hasCustomLifespan
      ? lifespanFormat.toText(component.lifespanYears)
      : '',
    diameter: diameterFormat.toText(component.diameter),
    pinToPinLength: lengthFormat.toText(component.pinToPinLength),
    pinSize: diameterFormat.toText(component.pinSize),
  };
  const schema = object({
    label: createRequiredTextSchema(formatter, 'name'),
    installDate: dateFormat.schema,
    lifespan: string().when('material', {
      is: 'other',
      then: () => lifespanFormat.requiredSchema,
      otherwise: () => lifespanFormat.optionalSchema,
    }),
    diameter: diameterFormat.schema,
    pinToPinLength: lengthFormat.schema,
    pinSize: diameterFormat.schema,
  });

  const saveComponent = (values: typeof initialValues): Promise<void> => {
    dispatch(
      editComponent(componentId, {
        label: values.label.trim(),
        material: values.material,
        installDate: dateFormat.getValue(values.installDate),
        customLifespanYears: lifespanFormat.getOptionalValue(values.lifespan),
        diameter: diameterFormat.getValue(values.diameter),
        pinToPinLength: lengthFormat.getValue(values.pinToPinLength),
        pinSize: diameterFormat.getValue(values.pinSize),
      }),
    );
    return closeScreen();
  };

  return (
    <FormScreen
      title={formatText(messages.title)}
      subtitle={formatComponentName(formatter, component, rig, 'short')}
      initialValues={initialValues}
      schema={schema}
      onSubmit={saveComponent}>
      <Typography variant="secondary">{formatText(messages.advice)}</Typography>
      <TextField
        name="label"
        label={formatText(componentFieldMessages.label)}
        required
      />
      <RadioField
        name="material"
        label={formatText(componentFieldMessages.material)}
        options={createOptions(formatter, MATERIALS, materialMessages)}
      />
      <InstallDateField
        name="installDate"
        label={formatText(componentFieldMessages.installDate)}
      />
      <LifespanField />
      <PageSection title={formatText(messages.sizes)} gap="lg">
        <DiameterField
          name="diameter"
          label={formatText(componentFieldMessages.diameter)}
        />
        <LengthField
          name="pinToPinLength"
          label={formatText(componentFieldMessages.pinToPinLength)}
        />
        <DiameterField
          name="pinSize"
          label={formatText(componentFieldMessages.pinSize)}
        />
      </PageSection>
    </FormScreen>
  );
};
