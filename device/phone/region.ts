import {
  getCountry,
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
  usesMetricSystem,
} from 'react-native-localize';
import type {Region} from '../ports/region';

export const getRegion = (): Region => {
  const countryCode = getCountry();
  return {
    // On iOS the language's own country can differ from the Region setting.
    localeTag: `${getLocales()[0]?.languageCode ?? 'en'}-${countryCode}`,
    countryCode,
    currency: getCurrencies()[0] ?? 'USD',
    decimalSeparator: getNumberFormatSettings().decimalSeparator,
    usesMetricSystem: usesMetricSystem(),
  };
};
