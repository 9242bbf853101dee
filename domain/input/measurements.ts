import type {Id} from '../records/common';
import type {Result} from '../result';

export interface ParsedMeasurements<TValue> {
  /** Blank fields are omitted. */
  measurements: {componentId: Id; value: TValue}[];
  invalidTextByComponentId: Record<Id, string>;
}

/** Parses one field per component. `parse` returns undefined for a blank. */
export const parseMeasurements = <TValue>(
  textByComponentId: Record<Id, string>,
  parse: (text: string) => Result<TValue | undefined, string>,
): ParsedMeasurements<TValue> => {
  const parsed: ParsedMeasurements<TValue> = {
    measurements: [],
    invalidTextByComponentId: {},
  };
  for (const [componentId, text] of Object.entries(textByComponentId)) {
    const result = parse(text);
    if (!result.ok) {
      parsed.invalidTextByComponentId[componentId] = text;
    } else if (result.value !== undefined) {
      parsed.measurements.push({componentId, value: result.value});
    }
  }
  return parsed;
};
