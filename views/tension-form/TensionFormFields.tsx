import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {CalendarDateField} from '../../components/forms/CalendarDateField';
import {useCalendarDateFormat} from '../../components/forms/inputFormats';
import {TensionField} from '../../components/forms/TensionField';
import {Stack} from '../../components/layout/Stack';
import {tensionMessages} from '../../components/tension/messages';
import {
  GaugeNameField,
  RetunedField,
  TensionUnitField,
} from '../../components/tension/ReadingOptionFields';
import {TypedReadingChange} from '../../components/tension/TypedReadingChange';
import type {Component} from '../../domain/records/component';
import type {
  ReadingOptions,
  TensionReading,
} from '../../domain/records/tension';
import {useFormatter} from '../../helpers/services';
import {messages} from './messages';

export interface TensionFormValues extends ReadingOptions {
  readingText: string;
  dateText: string;
}

interface TensionFormFieldsProps {
  component: Component;
  original?: TensionReading;
}

export const TensionFormFields: FC<TensionFormFieldsProps> = ({
  component,
  original,
}) => {
  const {formatText} = useFormatter();
  const dateFormat = useCalendarDateFormat();
  const {readingText, unit, dateText, gaugeName} =
    useFormikContext<TensionFormValues>().values;
  return (
    <>
      <TensionUnitField />
      <Stack gap="xs">
        <TensionField
          name="readingText"
          label={formatText(messages.reading)}
          unit={unit}
          required
          autoFocus={!original}
        />
        <TypedReadingChange
          component={component}
          unit={unit}
          gaugeName={gaugeName}
          original={original}
          text={readingText}
          date={dateFormat.getOptionalValue(dateText)}
        />
      </Stack>
      <CalendarDateField
        name="dateText"
        label={formatText(tensionMessages.date)}
        required
      />
      <GaugeNameField />
      <RetunedField />
    </>
  );
};
