import {Article} from '../../views/article/Article';
import {InsurerFormDetails} from '../../views/insurer-form-details/InsurerFormDetails';
import {InsurerFormItem} from '../../views/insurer-form-item/InsurerFormItem';
import {InsurerForm} from '../../views/insurer-form/InsurerForm';
import {Learn} from '../../views/learn/Learn';
import type {ScreenDefinitions} from '../screenDefinition';

export const contentScreens: Partial<ScreenDefinitions> = {
  Learn: {component: Learn, presentation: 'tab'},
  Article: {component: Article, presentation: 'page'},
  InsurerForm: {component: InsurerForm, presentation: 'page'},
  InsurerFormDetails: {component: InsurerFormDetails, presentation: 'page'},
  InsurerFormItem: {component: InsurerFormItem, presentation: 'page'},
};
