import {object, string, type AnyObjectSchema} from 'yup';
import {useSpecFormat} from '../../components/component-spec/useSpecFormat';
import {
  useInstallDateFormat,
  useLengthFormat,
} from '../../components/forms/inputFormats';
import {createRequiredTextSchema} from '../../components/forms/schemas';
import {useFormatter} from '../../helpers/services';
import type {Draft} from './useDraft';

export const STEP_NAMES = [
  'name',
  'rigType',
  'masts',
  'details',
  'review',
] as const;
export type StepName = (typeof STEP_NAMES)[number];

/** Each schema covers only the fields that its step shows. */
export const useStepSchemas = ({
  asks,
  removedDefects,
}: Draft): Record<StepName, AnyObjectSchema> => {
  const formatter = useFormatter();
  const lengthSchema = useLengthFormat().schema;
  const dateSchema = useInstallDateFormat().schema;
  const specSchema = useSpecFormat().schema;
  const chainplateDate = string().when('chainplateAge', {
    is: 'otherDate',
    then: () => dateSchema,
  });
  const removalReason = createRequiredTextSchema(formatter, 'note');

  return {
    name: object({
      name: createRequiredTextSchema(formatter, 'name'),
      boatLength: lengthSchema,
    }),
    rigType: object(),
    masts: object(),
    details: object({
      spec: asks.stays ? specSchema : specSchema.pick(['installDate']),
      ...(asks.chainplates && {chainplateDate}),
    }),
    review: object(removedDefects.length > 0 ? {removalReason} : {}),
  };
};
