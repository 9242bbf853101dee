import {
  getLineAmount,
  getPiecePrice,
  getQuoteTotal,
} from '../../domain/quotes/totals';
import type {Boat} from '../../domain/records/boat';
import type {CalendarDate} from '../../domain/records/common';
import type {Quote, QuoteLine} from '../../domain/records/quote';
import {createMessages} from '../../i18n/createMessages';
import type {Formatter} from '../../i18n/formatter';
import {joinDetails, joinText} from '../../i18n/joinText';
import {
  formatLineTitle,
  formatPrice,
  formatRate,
  formatTotal,
  quoteMessages,
} from '../../i18n/quoteText';
import {rigTypeMessages} from '../../i18n/vocabulary';
import type {Cell, Column, Fact, PrintableDocument} from '../model';
import {listDetailFacts} from '../reports/boatFacts';
import {factMessages} from '../reports/messages';

const messages = createMessages('estimateDocument', {
  title: 'Owner’s Estimate',
  subtitle: 'Prepared by the owner on {date}',
  amount: 'Amount',
  notSet: 'Not set',
  footnote:
    'This is the owner’s own estimate, not a rigger’s quotation. Tax, delivery and labour are included only where a line says so. Check every size on the boat before anything is cut or swaged.',
});

const listColumns = ({formatText}: Formatter): Column[] => [
  {title: formatText(quoteMessages.description), weight: 54},
  {
    title: formatText(quoteMessages.quantity),
    weight: 11,
    align: 'right',
    isSecondary: true,
  },
  {
    title: formatText(quoteMessages.unitPrice),
    weight: 19,
    align: 'right',
    isSecondary: true,
  },
  {title: formatText(messages.amount), weight: 16, align: 'right'},
];

const createLineRow = (
  formatter: Formatter,
  line: QuoteLine,
  lineNumber: number,
  currency: string,
): Cell[] => {
  const {cut, unitPrice, supplier, quantity, invalidText} = line;
  const amount = getLineAmount(line);
  const rate =
    cut &&
    unitPrice &&
    formatRate(formatter, unitPrice, currency, cut.priceUnit);
  return [
    {
      text: `${lineNumber}. ${formatLineTitle(formatter, line)}`,
      detail: line.note,
    },
    {
      text:
        invalidText?.quantity === undefined
          ? formatter.formatNumber(quantity)
          : formatter.formatText(messages.notSet),
    },
    {
      text: formatPrice(formatter, getPiecePrice(line), currency),
      detail: joinDetails([rate, supplier]),
    },
    {
      text: formatPrice(formatter, amount, currency),
      isStrong: amount === undefined,
    },
  ];
};

const listVesselFacts = (formatter: Formatter, boat: Boat): Fact[] =>
  [
    ...listDetailFacts(formatter, boat, ['make', 'year', 'ownerName']),
    {
      label: formatter.formatText(factMessages.rig),
      text: joinText(
        [
          formatter.formatText(rigTypeMessages[boat.rigType]),
          boat.length?.text,
        ],
        ', ',
      ),
    },
  ].filter(({text}) => text !== '');

export const createEstimateDocument = (
  formatter: Formatter,
  quote: Quote,
  boat: Boat,
  date: CalendarDate,
): PrintableDocument => {
  const {formatText, formatDate} = formatter;
  const {lines, currency} = quote;
  const total = formatTotal(formatter, getQuoteTotal(lines), currency);
  return {
    id: quote.id,
    boatId: boat.id,
    boatName: boat.name,
    title: joinText([formatText(messages.title), quote.title.trim()], ' - '),
    subtitle: formatText(messages.subtitle, {date: formatDate(date)}),
    date,
    blocks: [
      {
        type: 'facts',
        facts: [
          ...listVesselFacts(formatter, boat),
          {label: formatText(quoteMessages.currency), text: currency},
          {...total, isStrong: true},
        ],
      },
      {
        type: 'table',
        columns: listColumns(formatter),
        rows: lines.map((line, index) =>
          createLineRow(formatter, line, index + 1, currency),
        ),
        total,
      },
      {type: 'footnote', text: formatText(messages.footnote)},
    ],
  };
};
