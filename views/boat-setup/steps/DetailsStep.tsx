import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {SpecFields} from '../../../components/component-spec/SpecFields';
import {InstallDateField} from '../../../components/forms/InstallDateField';
import {createOptions} from '../../../components/forms/option';
import {RadioField} from '../../../components/forms/RadioField';
import {PageScroll} from '../../../components/layout/PageScroll';
import {PageSection} from '../../../components/layout/PageSection';
import {ListRow} from '../../../components/ListRow';
import {Typography} from '../../../components/Typography';
import {isStay} from '../../../domain/componentKinds';
import {useFormatter} from '../../../helpers/services';
import {formatComponentName} from '../../../i18n/componentNames';
import {componentFieldMessages} from '../../../i18n/vocabulary';
import {chainplateAgeMessages, messages, stepMessages} from '../messages';
import {formatSpec} from '../plannedText';
import {CHAINPLATE_AGES, type SetupValues} from '../setupValues';
import type {StepProps} from '../useDraft';
import {usePlanEditor} from '../usePlanEditor';

const ChainplateFields: FC = () => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const {values} = useFormikContext<SetupValues>();
  return (
    <PageSection title={formatText(messages.chainplates)} gap="lg">
      <RadioField
        name="chainplateAge"
        label={formatText(messages.chainplateQuestion)}
        hint={formatText(messages.chainplateHelp)}
        options={createOptions(
          formatter,
          CHAINPLATE_AGES,
          chainplateAgeMessages,
        )}
      />
      {values.chainplateAge === 'otherDate' && (
        <InstallDateField
          name="chainplateDate"
          label={formatText(messages.chainplateDate)}
        />
      )}
    </PageSection>
  );
};

const AddedStays: FC<StepProps> = ({draft}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const {plannedComponents, openComponentForm} = usePlanEditor(draft);
  const addedStays = plannedComponents.filter(
    ({slot}) => isStay(slot) && slot.isIncluded && !slot.savedComponent,
  );
  return (
    <PageSection title={formatText(messages.eachStay)}>
      <Typography variant="secondary">
        {formatText(messages.eachStayHelp)}
      </Typography>
      {addedStays.map(planned => (
        <ListRow
          key={planned.slot.key}
          title={formatComponentName(formatter, planned.component, draft.rig)}
          description={formatSpec(formatter, planned.component)}
          onPress={() => openComponentForm(planned)}
        />
      ))}
    </PageSection>
  );
};

export const DetailsStep: FC<StepProps> = ({draft}) => {
  const {formatText} = useFormatter();
  const {asks, savedRig} = draft;
  const stayHelp = savedRig ? messages.sameForAllNew : messages.sameForAll;
  return (
    <PageScroll>
      <Typography variant="title">
        {formatText(stepMessages.details)}
      </Typography>
      <Typography>
        {formatText(asks.stays ? stayHelp : messages.unstayedHelp)}
      </Typography>
      {asks.stays ? (
        <SpecFields isForStay />
      ) : (
        <InstallDateField
          name="spec.installDate"
          label={formatText(componentFieldMessages.installDate)}
        />
      )}
      {asks.chainplates && <ChainplateFields />}
      {asks.stays && <AddedStays draft={draft} />}
    </PageScroll>
  );
};
