import {About} from '../../views/about/About';
import {ChoiceSheet} from '../../views/choice-sheet/ChoiceSheet';
import {ComponentDetail} from '../../views/component-detail/ComponentDetail';
import {ComponentForm} from '../../views/component-form/ComponentForm';
import {InstallDates} from '../../views/install-dates/InstallDates';
import {Replace} from '../../views/replace/Replace';
import {RigTab} from '../../views/rig/RigTab';
import {AppSettings} from '../../views/settings/AppSettings';
import type {ScreenDefinitions} from '../screenDefinition';

export const coreScreens: Partial<ScreenDefinitions> = {
  About: {component: About, presentation: 'page'},
  ChoiceSheet: {component: ChoiceSheet, presentation: 'sheet'},
  ComponentDetail: {component: ComponentDetail, presentation: 'page'},
  ComponentForm: {component: ComponentForm, presentation: 'page'},
  InstallDates: {component: InstallDates, presentation: 'page'},
  Replace: {component: Replace, presentation: 'page'},
  Rig: {component: RigTab, presentation: 'tab'},
  Settings: {component: AppSettings, presentation: 'page'},
};
