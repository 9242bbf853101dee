import type {PaperSize} from '../../device/ports/pdf';

const LETTER_COUNTRY_CODES =
  'AS BZ CA CL CO CR DO GT GU MX NI PA PH PR SV US VE VI'.split(' ');

export const getPaperSize = (countryCode: string): PaperSize =>
  LETTER_COUNTRY_CODES.includes(countryCode) ? 'letter' : 'a4';
