import {useField} from 'formik';
import {useState, type FC} from 'react';
import {object} from 'yup';
import {FormScreen} from '../../components/forms/FormScreen';
import {createOptions} from '../../components/forms/option';
import {RadioField} from '../../components/forms/RadioField';
import {Screen} from '../../components/layout/Screen';
import {
  createCurrencySchema,
  CurrencyField,
  toCurrencyCode,
} from '../../components/quotes/CurrencyField';
import type {ScreenParams} from '../../device/ports/screens';
import {
  CURRENCY_CHANGE_MODES,
  type CurrencyChangeMode,
} from '../../domain/quotes/linePricing';
import type {Quote} from '../../domain/records/quote';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {formatQuoteTitle, quoteMessages} from '../../i18n/quoteText';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {setQuoteCurrency} from '../../store/quotes/quoteEditing';
import {selectQuote} from '../../store/quotes/quotes';
import {messages} from './messages';

const ModeField: FC<{quote: Quote}> = ({quote: {lines, currency}}) => {
  const formatter = useFormatter();
  const [{value: mode}] = useField<CurrencyChangeMode>('mode');
  const count = lines.filter(({unitPrice}) => unitPrice !== undefined).length;
  return count === 0 ? null : (
    <RadioField
      name="mode"
      label={formatter.formatText(messages.mode, {count, currency})}
      hint={formatter.formatText(messages[`${mode}Hint`], {currency})}
      options={createOptions(formatter, CURRENCY_CHANGE_MODES, messages)}
    />
  );
};

export const QuoteCurrency: FC<ScreenParams['QuoteCurrency']> = ({quoteId}) => {
  const formatter = useFormatter();
  const dispatch = useStoreDispatch();
  const {closeScreen} = useNavigation();
  // The form stays as it was while the screen closes after Save.
  const [quote] = useState(
    useStoreSelector(state => selectQuote(state, quoteId)),
  );
  const title = formatter.formatText(quoteMessages.currency);
  if (!quote) {
    return <Screen title={title} />;
  }
  return (
    <FormScreen<{currency: string; mode: CurrencyChangeMode}>
      title={title}
      subtitle={formatQuoteTitle(formatter, quote)}
      initialValues={{currency: quote.currency, mode: 'reprice'}}
      schema={object({currency: createCurrencySchema(formatter)})}
      onSubmit={({currency, mode}) => {
        dispatch(setQuoteCurrency(quoteId, toCurrencyCode(currency), mode));
        return closeScreen();
      }}>
      <CurrencyField name="currency" />
      <ModeField quote={quote} />
    </FormScreen>
  );
};
