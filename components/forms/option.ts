import type {Message} from '../../i18n/createMessages';
import type {Formatter} from '../../i18n/formatter';

export interface Option<TValue> {
  value: TValue;
  label: string;
}

export const createOptions = <TValue extends string>(
  {formatText}: Formatter,
  values: readonly TValue[],
  labels: Record<NoInfer<TValue>, Message>,
): Option<TValue>[] =>
  values.map(value => ({value, label: formatText(labels[value])}));
