import type {Region} from '../../device/ports/region';

// Browsers expose no currency. Countries that are not listed get the euro.
const CURRENCY_BY_COUNTRY: Record<string, string> = {
  AU: 'AUD',
  CA: 'CAD',
  CH: 'CHF',
  DK: 'DKK',
  GB: 'GBP',
  JP: 'JPY',
  NO: 'NOK',
  NZ: 'NZD',
  SE: 'SEK',
  US: 'USD',
};

export const readRegion = (): Region => {
  // Chromium on Linux can report a POSIX modifier, as in `en-US@posix`.
  const locale = new Intl.Locale(navigator.language.replace(/@.*/, ''));
  const countryCode = locale.maximize().region ?? 'US';
  const numberParts = new Intl.NumberFormat(locale.baseName).formatToParts(
    1234567.8,
  );
  const findSeparator = (type: 'decimal' | 'group'): string =>
    numberParts.find(part => part.type === type)?.value ?? '';
  return {
    localeTag: locale.baseName,
    countryCode,
    currency: CURRENCY_BY_COUNTRY[countryCode] ?? 'EUR',
    decimalSeparator: findSeparator('decimal'),
    groupingSeparator: findSeparator('group'),
    usesMetricSystem: countryCode !== 'US',
  };
};
