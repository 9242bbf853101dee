import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('quoteEditor', {
  screenTitle: 'Quote',
  title: 'Title',
  titlePlaceholder: 'Job or supplier',
  boat: 'Boat',
  boatValue: 'Boat: {name}',
  currencyValue: 'Currency: {currency}',
  duplicateQuote: 'Duplicate quote',
  deleteQuote: 'Delete quote',
  copyTitle: '{title} (copy)',
  duplicated: 'This is the copy. The original is unchanged.',
  deleted: 'Quote deleted.',
  emptyTitle: 'No lines yet',
  emptyText:
    'Add parts from your catalog, type a line of your own, or price wire by its length. Every change is saved as you make it.',
  lineControl: '{label}, {line}',
  foreignPrice: 'Priced at {price}. Enter a price in {currency}.',
  suggestion: 'Use {price}: {part}',
  suggestionCount: 'Compare {count} matching parts',
  useSuggestions: 'Use {count} suggested prices',
  priceFromCatalog: 'Price from catalog',
  saveToCatalog: 'Save to catalog',
  removeLine: 'Remove line',
  lineRemoved: 'Line removed.',
});
