import type {FC} from 'react';
import {
  createIntegerFormat,
  createPriceFormat,
} from '../../components/forms/inputFormats';
import {Columns} from '../../components/layout/Columns';
import {
  QUANTITY_RANGE,
  type LineDraft,
  type QuoteLine,
} from '../../domain/records/quote';
import {useFormatter} from '../../helpers/services';
import {quoteMessages} from '../../i18n/quoteText';
import {LineInput} from './LineInput';

interface LineFiguresProps {
  line: QuoteLine;
  currency: string;
  onChange: (changes: Partial<LineDraft>) => void;
}

export const LineFigures: FC<LineFiguresProps> = ({
  line,
  currency,
  onChange,
}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  return (
    <Columns>
      <LineInput
        label={formatText(quoteMessages.quantity)}
        lineDescription={line.description}
        keyboardType="number-pad"
        format={createIntegerFormat(formatter, QUANTITY_RANGE)}
        stored={{value: line.quantity, invalidText: line.invalidText?.quantity}}
        onSave={({value = line.quantity, invalidText}) =>
          onChange({quantity: value, invalidText: {quantity: invalidText}})
        }
      />
      <LineInput
        isOptional
        hasEcho
        label={
          line.cut
            ? formatText(quoteMessages.rate, {priceUnit: line.cut.priceUnit})
            : formatText(quoteMessages.unitPrice)
        }
        lineDescription={line.description}
        keyboardType="decimal-pad"
        placeholder={currency}
        format={createPriceFormat(formatter, currency)}
        stored={{
          value: line.unitPrice,
          invalidText: line.invalidText?.unitPrice,
        }}
        onSave={({value, invalidText}) =>
          onChange({
            unitPrice: value,
            supplier: undefined,
            invalidText: {unitPrice: invalidText},
          })
        }
      />
    </Columns>
  );
};
