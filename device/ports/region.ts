export interface Region {
  /** BCP 47 tag, such as `en-GB`. */
  localeTag: string;
  /** ISO 3166-1 alpha-2 code. */
  countryCode: string;
  /** ISO 4217 code. */
  currency: string;
  decimalSeparator: string;
  usesMetricSystem: boolean;
}
