import type {Device} from '../ports/device';
import {archive} from './archive';
import {documentPicker} from './documentPicker';
import {files} from './files';
import {createId} from './ids';
import {createNavigation} from './navigation/navigation';
import {pdf} from './pdf';
import {photos} from './photos';
import {getRegion} from './region';
import {share} from './share';
import {storage} from './storage';

export const createPhoneDevice = (): Device => ({
  navigation: createNavigation(),
  storage,
  files,
  photos,
  pdf,
  share,
  documentPicker,
  archive,
  region: getRegion(),
  clock: {getNow: () => new Date()},
  ids: {createId},
});
