import {DueList} from '../../views/due-list/DueList';
import {Due} from '../../views/due/Due';
import {Estimate} from '../../views/estimate/Estimate';
import {PartForm} from '../../views/part-form/PartForm';
import {PartPicker} from '../../views/part-picker/PartPicker';
import {Parts} from '../../views/parts/Parts';
import {QuoteCurrency} from '../../views/quote-currency/QuoteCurrency';
import {QuoteEditor} from '../../views/quote-editor/QuoteEditor';
import {QuoteLineForm} from '../../views/quote-line-form/QuoteLineForm';
import {QuoteReplacements} from '../../views/quote-replacements/QuoteReplacements';
import type {ScreenDefinitions} from '../screenDefinition';

export const quotesScreens: Partial<ScreenDefinitions> = {
  Parts: {component: Parts, presentation: 'tab'},
  PartForm: {component: PartForm, presentation: 'page'},
  PartPicker: {component: PartPicker, presentation: 'page'},
  QuoteEditor: {component: QuoteEditor, presentation: 'page'},
  QuoteLineForm: {component: QuoteLineForm, presentation: 'page'},
  QuoteCurrency: {component: QuoteCurrency, presentation: 'page'},
  Estimate: {component: Estimate, presentation: 'page'},
  Due: {component: Due, presentation: 'page'},
  DueList: {component: DueList, presentation: 'page'},
  QuoteReplacements: {component: QuoteReplacements, presentation: 'page'},
};
