import type {FC} from 'react';
import {CheckboxField} from '../../components/forms/CheckboxField';
import {FormScreen} from '../../components/forms/FormScreen';
import {IntegerField} from '../../components/forms/IntegerField';
import {TextField, type TextFieldProps} from '../../components/forms/TextField';
import {useFocusChain} from '../../components/forms/useFocusChain';
import {PageSection} from '../../components/layout/PageSection';
import {Screen} from '../../components/layout/Screen';
import {Typography} from '../../components/Typography';
import type {ScreenParams} from '../../device/ports/screens';
import {boatDetailMessages} from '../../documents/reports/messages';
import {LIFESPAN_RANGE_YEARS} from '../../domain/age';
import {BOAT_DETAIL_FIELDS, type Boat} from '../../domain/records/boat';
import type {Id} from '../../domain/records/common';
import {useFormatter} from '../../helpers/services';
import {titleMessages} from '../../i18n/commonMessages';
import {selectBoat} from '../../store/rig/boats';
import {useStoreSelector} from '../../store/hooks';
import {selectInspection} from '../../store/inspections/inspections';
import {messages} from './messages';
import {useBoatDetailsForm} from './useBoatDetailsForm';

const FIELD_NAMES = [
  ...BOAT_DETAIL_FIELDS,
  'ageLimit',
  'inspectorName',
] as const;
const LABELS = {...boatDetailMessages, ...messages};

const CODE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
} as const;
const NAME_INPUT_PROPS = {autoCapitalize: 'words', autoCorrect: false} as const;

const BoatDetailsForm: FC<{boat: Boat; inspectionId?: Id}> = ({
  boat,
  inspectionId,
}) => {
  const {formatText} = useFormatter();
  const {yearRange, ...formProps} = useBoatDetailsForm(boat, inspectionId);
  const focusChain = useFocusChain(FIELD_NAMES.length);
  const isInspectorMissing = useStoreSelector(
    state =>
      inspectionId !== undefined &&
      !selectInspection(state, inspectionId)?.inspectorName,
  );
  const getFieldProps = (
    name: (typeof FIELD_NAMES)[number],
  ): TextFieldProps => ({
    name,
    label: formatText(LABELS[name]),
    ...focusChain[FIELD_NAMES.indexOf(name)],
  });

  return (
    <FormScreen
      title={formatText(titleMessages.boatDetails)}
      subtitle={boat.name}
      {...formProps}>
      <Typography variant="secondary">{formatText(messages.intro)}</Typography>
      <PageSection title={formatText(messages.boatSection)} gap="lg">
        <TextField {...getFieldProps('make')} {...NAME_INPUT_PROPS} />
        <IntegerField {...getFieldProps('year')} range={yearRange} />
        <TextField {...getFieldProps('hullNumber')} {...CODE_INPUT_PROPS} />
        <TextField {...getFieldProps('ownerName')} {...NAME_INPUT_PROPS} />
      </PageSection>
      <PageSection title={formatText(messages.insuranceSection)} gap="lg">
        <TextField {...getFieldProps('insurerName')} {...NAME_INPUT_PROPS} />
        <TextField {...getFieldProps('policyNumber')} {...CODE_INPUT_PROPS} />
        <IntegerField
          {...getFieldProps('ageLimit')}
          range={LIFESPAN_RANGE_YEARS}
          hint={formatText(messages.ageLimitHint)}
        />
      </PageSection>
      <PageSection title={formatText(messages.inspectorSection)} gap="lg">
        <TextField
          {...getFieldProps('inspectorName')}
          {...NAME_INPUT_PROPS}
          hint={formatText(messages.inspectorHint)}
        />
        {isInspectorMissing && (
          <CheckboxField
            name="shouldAppendInspector"
            label={formatText(messages.appendInspector)}
            description={formatText(messages.appendInspectorHint)}
          />
        )}
      </PageSection>
    </FormScreen>
  );
};

export const BoatDetails: FC<ScreenParams['BoatDetails']> = ({
  boatId,
  inspectionId,
}) => {
  const {formatText} = useFormatter();
  const boat = useStoreSelector(state => selectBoat(state, boatId));
  return boat ? (
    <BoatDetailsForm boat={boat} inspectionId={inspectionId} />
  ) : (
    <Screen title={formatText(titleMessages.boatDetails)} />
  );
};
