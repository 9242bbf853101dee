import {useFormikContext} from 'formik';
import {useCallback, useMemo, type FC} from 'react';
import type {CalendarDate, Id} from '../../domain/records/common';
import type {Component} from '../../domain/records/component';
import type {Rig} from '../../domain/records/inspection';
import type {
  ReadingOptions,
  TensionReading,
} from '../../domain/records/tension';
import {useFormatter} from '../../helpers/services';
import {createTensionFormat} from '../forms/inputFormats';
import {MeasurementGrid} from './MeasurementGrid';
import {TypedReadingChange} from './TypedReadingChange';

export interface TensionGridValues extends ReadingOptions {
  textByComponentId: Record<Id, string>;
}

interface TensionGridFieldProps {
  rig: Rig;
  components: readonly Component[];
  date?: CalendarDate;
  /** The stored readings that the fields edit. */
  originals?: readonly TensionReading[];
  autoFocus?: boolean;
}

/** A tension field per stay, in a form whose values extend `TensionGridValues`. */
export const TensionGridField: FC<TensionGridFieldProps> = ({
  date,
  originals,
  ...gridProps
}) => {
  const formatter = useFormatter();
  const {values, setValues, submitCount} =
    useFormikContext<TensionGridValues>();
  const {unit, gaugeName, textByComponentId} = values;
  const format = useMemo(
    () => createTensionFormat(formatter, unit),
    [formatter, unit],
  );
  // Each field shows its own error, so the form validates only after a submit.
  const shouldValidate = submitCount > 0;
  const setText = useCallback(
    (componentId: Id, text: string) =>
      setValues(
        current => ({
          ...current,
          textByComponentId: {
            ...current.textByComponentId,
            [componentId]: text,
          },
        }),
        shouldValidate,
      ),
    [setValues, shouldValidate],
  );

  return (
    <MeasurementGrid
      format={format}
      keyboardType="decimal-pad"
      textByComponentId={textByComponentId}
      onChangeText={setText}
      renderDetails={(component, text) => (
        <TypedReadingChange
          component={component}
          text={text}
          unit={unit}
          gaugeName={gaugeName}
          date={date}
          original={originals?.find(
            ({componentId}) => componentId === component.id,
          )}
        />
      )}
      {...gridProps}
    />
  );
};
