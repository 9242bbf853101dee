import type {FC} from 'react';
import {object} from 'yup';
import {SpecFields} from '../../components/component-spec/SpecFields';
import {useSpecFormat} from '../../components/component-spec/useSpecFormat';
import {CheckboxField} from '../../components/forms/CheckboxField';
import {FormScreen} from '../../components/forms/FormScreen';
import {createRequiredTextSchema} from '../../components/forms/schemas';
import {TextField} from '../../components/forms/TextField';
import {Typography} from '../../components/Typography';
import type {ScreenParams} from '../../device/ports/screens';
import {isStay} from '../../domain/componentKinds';
import {getSpecChanges} from '../../domain/rig/componentSpecs';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {commonMessages} from '../../i18n/commonMessages';
import {formatComponentName} from '../../i18n/componentNames';
import {componentFieldMessages} from '../../i18n/vocabulary';
import {messages} from './messages';

/** Renames a planned component and, unless it is saved already, edits its spec. */
export const PlannedComponentForm: FC<ScreenParams['PlannedComponentForm']> = ({
  planned: {slot, component},
  rig,
  hasCounterpart,
  onSave,
}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const specFormat = useSpecFormat();
  const {closeScreen} = useNavigation();
  const isNew = !slot.savedComponent;

  return (
    <FormScreen
      title={formatText(messages.editComponentTitle)}
      submitLabel={formatText(commonMessages.done)}
      initialValues={{
        label: component.label,
        spec: specFormat.toValues(component),
        appliesToBothSides: hasCounterpart,
      }}
      schema={object({
        label: createRequiredTextSchema(formatter, 'name'),
        ...(isNew && {spec: specFormat.schema}),
      })}
      onSubmit={async ({label, spec, appliesToBothSides}) => {
        const specChanges = getSpecChanges(component, specFormat.toSpec(spec));
        onSave({label: label.trim(), specChanges, appliesToBothSides});
        await closeScreen();
      }}>
      <Typography variant="title">
        {formatComponentName(formatter, component, rig)}
      </Typography>
      {hasCounterpart && (
        <CheckboxField
          name="appliesToBothSides"
          label={formatText(messages.bothSides)}
        />
      )}
      <TextField
        required
        name="label"
        label={formatText(componentFieldMessages.label)}
        hint={isNew ? undefined : formatText(messages.savedComponentHelp)}
      />
      {isNew && <SpecFields isForStay={isStay(component)} />}
    </FormScreen>
  );
};
