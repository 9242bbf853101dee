import type {FC} from 'react';
import {object, string} from 'yup';
import {FormScreen} from '../../components/forms/FormScreen';
import {
  createIntegerFormat,
  createPriceFormat,
  useLengthFormat,
} from '../../components/forms/inputFormats';
import {IntegerField} from '../../components/forms/IntegerField';
import {PriceField} from '../../components/forms/PriceField';
import {createRequiredTextSchema} from '../../components/forms/schemas';
import {TextField} from '../../components/forms/TextField';
import {Screen} from '../../components/layout/Screen';
import type {ScreenParams} from '../../device/ports/screens';
import {QUANTITY_RANGE} from '../../domain/records/quote';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {useQuoteAction} from '../../helpers/useQuoteAction';
import {useUnitSystem} from '../../helpers/useUnitSystem';
import {formatQuoteTitle, quoteMessages} from '../../i18n/quoteText';
import {useStoreSelector} from '../../store/hooks';
import {addLine} from '../../store/quotes/quoteLines';
import {selectQuote} from '../../store/quotes/quotes';
import {CutFields, type CutValues} from './CutFields';
import {messages} from './messages';

interface LineValues extends CutValues {
  description: string;
  quantity: string;
}

export const QuoteLineForm: FC<ScreenParams['QuoteLineForm']> = ({
  quoteId,
  isByLength,
}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const {closeScreen} = useNavigation();
  const runQuoteAction = useQuoteAction();
  const unitSystem = useUnitSystem();
  const lengthFormat = useLengthFormat();
  const quote = useStoreSelector(state => selectQuote(state, quoteId));
  const title = formatText(
    isByLength ? quoteMessages.byLength : messages.title,
  );
  if (!quote) {
    return <Screen title={title} />;
  }

  const priceFormat = createPriceFormat(formatter, quote.currency);
  const quantityFormat = createIntegerFormat(formatter, QUANTITY_RANGE);
  const initialValues: LineValues = {
    description: '',
    cutLength: '',
    priceUnit: unitSystem === 'metric' ? 'm' : 'ft',
    unitPrice: '',
    quantity: quantityFormat.toText(1),
  };
  const schema = object({
    description: createRequiredTextSchema(formatter, 'title'),
    cutLength: isByLength ? lengthFormat.requiredSchema : string(),
    unitPrice: priceFormat.optionalSchema,
    quantity: quantityFormat.schema,
  });

  const saveLine = async (values: LineValues): Promise<void> => {
    const length = lengthFormat.getOptionalValue(values.cutLength);
    const line = {
      description: values.description.trim(),
      quantity: quantityFormat.getValue(values.quantity),
      unitPrice: priceFormat.getOptionalValue(values.unitPrice),
      cut: length && {length, priceUnit: values.priceUnit},
    };
    if (runQuoteAction(addLine(quoteId, line))) {
      await closeScreen();
    }
  };

  return (
    <FormScreen
      title={title}
      subtitle={formatQuoteTitle(formatter, quote)}
      initialValues={initialValues}
      schema={schema}
      onSubmit={saveLine}>
      <TextField
        required
        autoFocus
        name="description"
        label={formatText(quoteMessages.description)}
        hint={formatText(
          isByLength ? messages.wireHint : messages.descriptionHint,
        )}
      />
      {isByLength ? (
        <CutFields currency={quote.currency} />
      ) : (
        <PriceField
          name="unitPrice"
          label={formatText(quoteMessages.unitPrice)}
          hint={formatText(messages.priceHint, {currency: quote.currency})}
          currency={quote.currency}
        />
      )}
      <IntegerField
        required
        selectTextOnFocus
        name="quantity"
        label={formatText(quoteMessages.quantity)}
        range={QUANTITY_RANGE}
      />
    </FormScreen>
  );
};
