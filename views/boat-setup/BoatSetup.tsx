import {FormikProvider} from 'formik';
import type {FC} from 'react';
import {Button} from '../../components/Button';
import {DoubleTapGuard} from '../../components/DoubleTapGuard';
import {FieldError} from '../../components/forms/FieldError';
import {ActionBar} from '../../components/layout/ActionBar';
import {Screen} from '../../components/layout/Screen';
import {ProgressIndicator} from '../../components/ProgressIndicator';
import {Typography} from '../../components/Typography';
import type {ScreenParams} from '../../device/ports/screens';
import type {Rig} from '../../domain/records/inspection';
import {useFormatter} from '../../helpers/services';
import {commonMessages, titleMessages} from '../../i18n/commonMessages';
import {useStoreSelector} from '../../store/hooks';
import {selectRig} from '../../store/rig/rig';
import {messages} from './messages';
import {ReviewStep} from './review/ReviewStep';
import {DetailsStep} from './steps/DetailsStep';
import {MastsStep} from './steps/MastsStep';
import {NameStep} from './steps/NameStep';
import {RigTypeStep} from './steps/RigTypeStep';
import type {StepProps} from './useDraft';
import type {StepName} from './useStepSchemas';
import {useWizard} from './useWizard';

const STEP_COMPONENTS: Record<StepName, FC<StepProps>> = {
  name: NameStep,
  rigType: RigTypeStep,
  masts: MastsStep,
  details: DetailsStep,
  review: ReviewStep,
};

const SetupWizard: FC<{savedRig?: Rig}> = ({savedRig}) => {
  const {formatText} = useFormatter();
  const {form, draft, steps, step, goBack, submitStep, skipToReview} =
    useWizard(savedRig);
  const stepNumber = steps.indexOf(step) + 1;
  const progress = formatText(messages.progress, {
    number: stepNumber,
    count: steps.length,
  });
  const isReview = step === 'review';
  const isEmpty = isReview && draft.rig.components.length === 0;
  const {added, removed} = draft.changes;
  const hasMarkedField = Object.keys(form.errors).some(
    name => form.getFieldMeta(name).touched,
  );
  const Step = STEP_COMPONENTS[step];

  const footer = (
    <>
      {!isReview && hasMarkedField && (
        <FieldError text={formatText(messages.checkFields)} />
      )}
      {isEmpty && <FieldError text={formatText(messages.noComponents)} />}
      {isReview && form.touched.removalReason && form.errors.removalReason && (
        <FieldError text={formatText(messages.reasonInvalid)} />
      )}
      {savedRig && isReview && added.length + removed.length > 0 && (
        <Typography variant="label">
          {formatText(messages.changeCounts, {
            added: added.length,
            removed: removed.length,
          })}
        </Typography>
      )}
      {savedRig && stepNumber < steps.length - 1 && (
        <Button
          variant="link"
          label={formatText(messages.skipToReview)}
          onPress={skipToReview}
        />
      )}
      <ActionBar
        actions={[
          {
            label: formatText(
              stepNumber === 1 ? commonMessages.cancel : commonMessages.back,
            ),
            onPress: goBack,
          },
          {
            label: formatText(
              isReview ? messages.saveBoat : commonMessages.next,
            ),
            onPress: submitStep,
            disabled: isEmpty,
          },
        ]}
      />
    </>
  );

  return (
    <FormikProvider value={form}>
      <Screen
        title={formatText(
          savedRig ? messages.editTitle : titleMessages.addBoat,
        )}
        subtitle={progress}
        // Save appears where Next was, so a double tap would skip the review.
        footer={
          isReview ? (
            <DoubleTapGuard pageIndex={0}>{footer}</DoubleTapGuard>
          ) : (
            footer
          )
        }>
        <ProgressIndicator
          fraction={stepNumber / steps.length}
          label={progress}
        />
        <Step draft={draft} />
      </Screen>
    </FormikProvider>
  );
};

/** Adds a boat, or edits the one with `boatId`. */
export const BoatSetup: FC<ScreenParams['BoatSetup']> = ({boatId}) => {
  const {formatText} = useFormatter();
  const savedRig = useStoreSelector(state =>
    boatId ? selectRig(state, boatId) : undefined,
  );
  if (boatId && !savedRig) {
    return <Screen title={formatText(messages.editTitle)} />;
  }
  return <SetupWizard savedRig={savedRig} />;
};
