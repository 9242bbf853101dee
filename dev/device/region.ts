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
  const decimalPart = new Intl.NumberFormat(locale.baseName)
    .formatToParts(1.5)
    .find(({type}) => type === 'decimal');
  return {
    localeTag: locale.baseName,
    countryCode,
    currency: CURRENCY_BY_COUNTRY[countryCode] ?? 'EUR',
    decimalSeparator: decimalPart?.value ?? '.',
    usesMetricSystem: countryCode !== 'US',
  };
};
