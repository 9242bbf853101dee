import {useMemo} from 'react';
import {object, string, type AnyObjectSchema} from 'yup';
import {LIFESPAN_RANGE_YEARS} from '../../domain/age';
import type {Material} from '../../domain/records/component';
import type {ComponentSpec} from '../../domain/rig/plan';
import {useFormatter} from '../../helpers/services';
import {
  createIntegerFormat,
  useDiameterFormat,
  useInstallDateFormat,
} from '../forms/inputFormats';

/** A `ComponentSpec` as typed. */
export interface SpecValues {
  material: Material;
  lifespanYears: string;
  installDate: string;
  diameter: string;
}

interface SpecFormat {
  schema: AnyObjectSchema;
  toValues: (spec: ComponentSpec) => SpecValues;
  /** Also accepts unfinished text, so that a preview can follow the typing. */
  toSpec: (values: SpecValues) => ComponentSpec;
}

export const useSpecFormat = (): SpecFormat => {
  const formatter = useFormatter();
  const dateFormat = useInstallDateFormat();
  const diameterFormat = useDiameterFormat();

  return useMemo(() => {
    const lifespanFormat = createIntegerFormat(formatter, LIFESPAN_RANGE_YEARS);
    return {
      schema: object({
        lifespanYears: string().when('material', {
          is: 'other',
          then: () => lifespanFormat.schema,
        }),
        installDate: dateFormat.schema,
        diameter: diameterFormat.schema,
      }),
      toValues: ({material, lifespanYears, installDate, diameter}) => ({
        material,
        lifespanYears:
          material === 'other' ? lifespanFormat.toText(lifespanYears) : '',
        installDate: dateFormat.toText(installDate),
        diameter: diameterFormat.toText(diameter),
      }),
      toSpec: ({material, lifespanYears, installDate, diameter}) => ({
        material,
        lifespanYears:
          lifespanFormat.getOptionalValue(lifespanYears) ??
          LIFESPAN_RANGE_YEARS.min,
        installDate: dateFormat.getOptionalValue(installDate),
        diameter: diameterFormat.getOptionalValue(diameter),
      }),
    };
  }, [dateFormat, diameterFormat, formatter]);
};
