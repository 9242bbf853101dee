import type {ReactElement} from 'react';
import {WrapRow} from '../layout/Stack';
import {Chip} from './Chip';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';
import type {Option} from './option';

export interface RadioControlProps<TValue> extends FieldFrameProps {
  options: readonly Option<TValue>[];
  value: TValue | undefined;
  onChange: (value: TValue) => void;
}

/** A single choice outside a form. Inside one, use `RadioField`. */
export const RadioControl = <TValue extends string | number | boolean>({
  options,
  value,
  onChange,
  ...frameProps
}: RadioControlProps<TValue>): ReactElement => (
  <FieldFrame {...frameProps}>
    <WrapRow role="radiogroup" aria-label={frameProps.label}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </WrapRow>
  </FieldFrame>
);
