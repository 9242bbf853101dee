import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {
  createPriceFormat,
  useLengthFormat,
} from '../../components/forms/inputFormats';
import {LengthField} from '../../components/forms/LengthField';
import {createOptions} from '../../components/forms/option';
import {PriceField} from '../../components/forms/PriceField';
import {RadioField} from '../../components/forms/RadioField';
import {Notice} from '../../components/Notice';
import {getCutPrice} from '../../domain/quotes/totals';
import {CUT_UNITS, type Cut} from '../../domain/records/quote';
import {useFormatter} from '../../helpers/services';
import {formatPrice, formatRate, quoteMessages} from '../../i18n/quoteText';
import {messages} from './messages';

export interface CutValues extends Pick<Cut, 'priceUnit'> {
  cutLength: string;
  unitPrice: string;
}

export const CutFields: FC<{currency: string}> = ({currency}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const {values} = useFormikContext<CutValues>();
  const {priceUnit} = values;
  const length = useLengthFormat().getOptionalValue(values.cutLength);
  const rate = createPriceFormat(formatter, currency).getOptionalValue(
    values.unitPrice,
  );
  return (
    <>
      <LengthField
        required
        name="cutLength"
        label={formatText(quoteMessages.length)}
      />
      <RadioField
        name="priceUnit"
        label={formatText(messages.priceUnit)}
        options={createOptions(formatter, CUT_UNITS, messages)}
      />
      <PriceField
        name="unitPrice"
        label={formatText(quoteMessages.rate, {priceUnit})}
        hint={formatText(messages.priceHint, {currency})}
        currency={currency}
      />
      {length && rate ? (
        <Notice
          text={formatText(messages.cutPrice, {
            length: length.text,
            rate: formatRate(formatter, rate, currency, priceUnit),
            price: formatPrice(
              formatter,
              getCutPrice({length, priceUnit}, rate),
              currency,
            ),
          })}
        />
      ) : null}
    </>
  );
};
