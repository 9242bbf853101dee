import {BoatTabScreen} from '../../components/layout/BoatTabScreen';
import {TAB_NAMES} from '../../device/ports/screens';
import type {ScreenDefinitions} from '../screenDefinition';
import {backupScreens} from './backup';
import {boatsScreens} from './boats';
import {contentScreens} from './content';
import {coreScreens} from './core';
import {inspectionsScreens} from './inspections';
import {photosScreens} from './photos';
import {quotesScreens} from './quotes';
import {reportsScreens} from './reports';
import {tensionScreens} from './tension';

const EmptyContent = (): null => null;

const emptyTabs: Partial<ScreenDefinitions> = Object.fromEntries(
  TAB_NAMES.map(tab => [
    tab,
    {
      component: () => <BoatTabScreen tab={tab} Content={EmptyContent} />,
      presentation: 'tab',
    },
  ]),
);

export const screens: Partial<ScreenDefinitions> = {
  ...emptyTabs,
  ...backupScreens,
  ...boatsScreens,
  ...contentScreens,
  ...coreScreens,
  ...inspectionsScreens,
  ...photosScreens,
  ...quotesScreens,
  ...reportsScreens,
  ...tensionScreens,
};
