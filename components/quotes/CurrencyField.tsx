import {useField} from 'formik';
import type {FC} from 'react';
import {string, type StringSchema} from 'yup';
import {CURRENCY_PATTERN} from '../../domain/records/quote';
import {useFormatter} from '../../helpers/services';
import type {Formatter} from '../../i18n/formatter';
import {quoteMessages} from '../../i18n/quoteText';
import {RadioControl} from '../forms/RadioControl';
import {TextField} from '../forms/TextField';
import {Stack} from '../layout/Stack';
import {messages} from './messages';

const COMMON_CURRENCIES = ['EUR', 'USD', 'GBP'];

export const toCurrencyCode = (text: string = ''): string =>
  text.trim().toUpperCase();

export const createCurrencySchema = ({formatText}: Formatter): StringSchema =>
  string().test({
    message: formatText(messages.currencyInvalid),
    test: text => CURRENCY_PATTERN.test(toCurrencyCode(text)),
  });

/** Formik holds the text as typed. Read it with `toCurrencyCode`. */
export const CurrencyField: FC<{name: string}> = ({name}) => {
  const {formatText, region} = useFormatter();
  const [{value}, {initialValue}, {setValue}] = useField<string>(name);
  const codes = new Set([
    initialValue ?? region.currency,
    region.currency,
    ...COMMON_CURRENCIES,
  ]);
  return (
    <Stack gap="sm">
      <TextField
        required
        name={name}
        label={formatText(quoteMessages.currency)}
        hint={formatText(messages.currencyHint)}
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
      />
      <RadioControl
        isLabelHidden
        label={formatText(messages.commonCurrencies)}
        options={[...codes].map(code => ({value: code, label: code}))}
        value={toCurrencyCode(value)}
        onChange={code => setValue(code)}
      />
    </Stack>
  );
};
