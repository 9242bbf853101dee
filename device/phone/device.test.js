import {launchDevice} from '../../testing/native/fakePhone';
import {testOnPlatforms} from '../../testing/native/testOnPlatforms';

afterEach(() => jest.restoreAllMocks());

testOnPlatforms(
  'storage keeps rows across launches and gives null for a missing key',
  async ({phone, storage}) => {
    await storage.setMany({head: '1'});
    expect(
      await launchDevice(phone).storage.getMany(['head', 'missing']),
    ).toEqual({head: '1', missing: null});
  },
);

testOnPlatforms('storage rejects a failed write', async ({phone, storage}) => {
  jest
    .spyOn(phone.database, 'setMany')
    .mockRejectedValue(new Error('SQLITE_FULL'));
  await expect(storage.setMany({head: '1'})).rejects.toThrow('SQLITE_FULL');
});

testOnPlatforms(
  "the region follows the phone's country, not its language's",
  ({phone}) => {
    Object.assign(phone.nativeModules.RNLocalize, {
      getCountry: () => 'DE',
      getCurrencies: () => ['EUR', 'GBP'],
      getNumberFormatSettings: () => ({
        decimalSeparator: ',',
        groupingSeparator: '.',
      }),
    });
    expect(launchDevice(phone).region).toEqual({
      localeTag: 'en-DE',
      countryCode: 'DE',
      currency: 'EUR',
      decimalSeparator: ',',
      usesMetricSystem: true,
    });
  },
);

testOnPlatforms('ids are distinct UUIDs without `crypto`', ({phone}) => {
  jest.replaceProperty(global, 'crypto', undefined);
  const ids = Array.from({length: 1000}, launchDevice(phone).ids.createId);
  expect(new Set(ids).size).toBe(1000);
  expect(ids[0]).toMatch(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
});
