import {Article} from '../../views/article/Article';
import {Learn} from '../../views/learn/Learn';
import type {ScreenDefinitions} from '../screenDefinition';

export const contentScreens: Partial<ScreenDefinitions> = {
  Learn: {component: Learn, presentation: 'tab'},
  Article: {component: Article, presentation: 'page'},
};
