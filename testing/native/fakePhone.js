import {randomUUID} from 'node:crypto';
import {createMemoryFiles} from '../memoryFiles';
import {createMemoryStorage} from '../memoryStorage';
import {createBlobUtilModule} from './blobUtil';
import {createDocumentPickerModule} from './documentPicker';
import {createHtmlToPdfModule} from './htmlToPdf';
import {
  createImagePickerModule,
  createImageResizerModule,
  createViewShotModule,
} from './images';
import {mockNavigation} from './navigationMock';
import {createShareModule} from './share';
import {createZipArchiveModule} from './zipArchive';

export const PLATFORMS = ['android', 'ios'];

const createDirectories = platform => {
  if (platform === 'android') {
    const root = '/data/user/0/app.stayward';
    const cache = `${root}/cache`;
    return {root, documents: `${root}/files`, cache, temporary: cache};
  }
  const root = `/var/mobile/Containers/Data/Application/${randomUUID()}`;
  return {
    root,
    documents: `${root}/Documents`,
    cache: `${root}/Library/Caches`,
    temporary: `${root}/tmp`,
  };
};

const createAsyncStorageModule = ({database}) => ({
  getValues: async (_databaseName, keys) =>
    Object.entries(await database.getMany(keys)).map(([key, value]) => ({
      key,
      value,
    })),
  setValues: (_databaseName, entries) =>
    database.setMany(
      Object.fromEntries(entries.map(({key, value}) => [key, value])),
    ),
});

const createLocalizeModule = () => ({
  getCountry: () => 'GB',
  getCurrencies: () => ['GBP'],
  getLocales: () => [{languageCode: 'en', languageTag: 'en-GB'}],
  getNumberFormatSettings: () => ({
    decimalSeparator: '.',
    groupingSeparator: ',',
  }),
  usesMetricSystem: () => true,
});

const createPermissionsModule = ({isIos, user}) => ({
  // Android refuses a permission that the manifest does not declare.
  request: async () => (isIos ? user.cameraPermission : 'blocked'),
});

/**
 * Fakes the native half of each library, so that its JavaScript half and the
 * adapters run unchanged. Files and records survive `restartRuntime`.
 */
export const createFakePhone = platform => {
  const phone = {
    platform,
    isIos: platform === 'ios',
    directories: createDirectories(platform),
    fileSystem: createMemoryFiles(),
    database: createMemoryStorage(),
    /** How the user answers the system's pickers, sheets and prompts. */
    user: {cancels: false, cameraPermission: 'granted', document: undefined},
    sharedFiles: [],
    savedFiles: [],
  };
  for (const directory of Object.values(phone.directories)) {
    phone.fileSystem.directories.add(directory);
  }
  phone.nativeModules = {
    HtmlToPdf: createHtmlToPdfModule(phone),
    ImagePicker: createImagePickerModule(phone),
    ImageResizer: createImageResizerModule(phone),
    ReactNativeBlobUtil: createBlobUtilModule(phone),
    RNAsyncStorage: createAsyncStorageModule(phone),
    RNDocumentPicker: createDocumentPickerModule(phone),
    RNLocalize: createLocalizeModule(),
    RNPermissions: createPermissionsModule(phone),
    RNShare: createShareModule(phone),
    RNViewShot: createViewShotModule(phone),
    RNZipArchive: createZipArchiveModule(phone),
  };
  return phone;
};

/** An app update, on which iOS moves the app's directories. */
export const installUpdate = phone => {
  const previousRoot = phone.directories.root;
  phone.directories = createDirectories(phone.platform);
  const relocatePath = path =>
    path.replace(previousRoot, phone.directories.root);
  const {contents, directories} = phone.fileSystem;
  for (const [path, bytes] of [...contents]) {
    contents.delete(path);
    contents.set(relocatePath(path), bytes);
  }
  for (const path of [...directories]) {
    directories.delete(path);
    directories.add(relocatePath(path));
  }
};

/** Discards all JavaScript state, as when the app is killed and opened again. */
export const restartRuntime = ({platform, nativeModules}) => {
  jest.resetModules();
  const {NativeModules, Platform} = require('react-native');
  Object.assign(NativeModules, nativeModules);
  Platform.OS = platform;
  Platform.select = values =>
    values[platform] ?? values.native ?? values.default;
};

/** Returns the real adapters, running on `phone` without any screens. */
export const launchDevice = phone => {
  restartRuntime(phone);
  mockNavigation();
  return require('../../device/phone/device').createPhoneDevice();
};
