import {useFormik, type FormikContextType} from 'formik';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import type {AnyObjectSchema} from 'yup';
import type {Rig} from '../../domain/records/inspection';
import {useBackInterceptor} from '../../helpers/navigation';
import {useDiscardGuard} from '../../helpers/useDiscardGuard';
import {useExclusiveCallback} from '../../helpers/useExclusiveCallback';
import {useInitialValues, type SetupValues} from './setupValues';
import {useDraft, type Draft} from './useDraft';
import {useSaveBoat} from './useSaveBoat';
import {STEP_NAMES, useStepSchemas, type StepName} from './useStepSchemas';

interface Wizard {
  form: FormikContextType<SetupValues>;
  draft: Draft;
  /** The steps that have something to ask. */
  steps: StepName[];
  step: StepName;
  goBack: () => void;
  /** Validates the step, then opens the next one or saves the boat. */
  submitStep: () => Promise<void>;
  skipToReview: () => void;
}

export const useWizard = (savedRig: Rig | undefined): Wizard => {
  const [step, setStep] = useState<StepName>('name');
  const saveBoat = useSaveBoat();
  const form = useFormik<SetupValues>({
    initialValues: useInitialValues(savedRig),
    validationSchema: (): AnyObjectSchema => schemas[step],
    onSubmit: (): Promise<void> => completeStep(),
  });
  const draft = useDraft(form.values, savedRig);
  const schemas = useStepSchemas(draft);
  const steps = STEP_NAMES.filter(
    name => name !== 'details' || draft.asks.stays || draft.asks.mastFittings,
  );
  const previousStep = steps[steps.indexOf(step) - 1];
  const nextStep = steps[steps.indexOf(step) + 1];

  const openStep = (name: StepName): void => {
    Keyboard.dismiss();
    // Submitting touched every field, including those not seen yet.
    form.setTouched({}, false);
    setStep(name);
  };

  const findInvalidStep = (): StepName | undefined =>
    steps.find(name => !schemas[name].isValidSync(form.values));

  const completeStep = async (): Promise<void> => {
    // A change made in the review can bring back a step that was left invalid.
    const targetStep = nextStep ?? findInvalidStep();
    if (targetStep) {
      openStep(targetStep);
    } else {
      await saveBoat(draft, form.values.removalReason);
    }
  };

  const submitStep = useExclusiveCallback(form.submitForm);

  const skipToReview = (): void => {
    const invalidStep = findInvalidStep();
    if (invalidStep === step) {
      submitStep();
    } else {
      openStep(invalidStep ?? 'review');
    }
  };

  const requestClose = useDiscardGuard(form.dirty && !previousStep);
  const goBack = previousStep ? () => openStep(previousStep) : requestClose;
  useBackInterceptor(previousStep !== undefined, goBack);

  return {form, draft, steps, step, goBack, submitStep, skipToReview};
};
