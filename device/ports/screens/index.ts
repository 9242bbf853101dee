import type {BackupScreenParams} from './backup';
import type {BoatsScreenParams} from './boats';
import type {ContentScreenParams} from './content';
import type {CoreScreenParams} from './core';
import type {InspectionsScreenParams} from './inspections';
import type {PhotosScreenParams} from './photos';
import type {QuotesScreenParams} from './quotes';
import type {ReportsScreenParams} from './reports';
import type {TensionScreenParams} from './tension';

export const TAB_NAMES = [
  'Rig',
  'Inspect',
  'History',
  'Learn',
  'Parts',
] as const;
export type TabName = (typeof TAB_NAMES)[number];

export type ScreenParams = BackupScreenParams &
  BoatsScreenParams &
  ContentScreenParams &
  CoreScreenParams &
  InspectionsScreenParams &
  PhotosScreenParams &
  QuotesScreenParams &
  ReportsScreenParams &
  TensionScreenParams;

export type ScreenName = keyof ScreenParams;
