import type {PrintableDocument} from '../model';

// Control, bidirectional and surrogate code units, and the characters that are
// reserved in file systems or URIs.
const UNSAFE_CHARACTERS =
  // eslint-disable-next-line no-control-regex
  /[\x00-\x1f\x7f\u200e\u200f\u202a-\u202e\u2066-\u2069\ud800-\udfff*?"<>|#%]/g;
const PATH_SEPARATORS = /[/\\:]/g;

// Two parts and the date fit in a 255-byte file name.
const MAX_PART_BYTE_COUNT = 114;

const countUtf8Bytes = (text: string): number =>
  encodeURI(text).replace(/%../g, '%').length;

const truncatePart = (text: string): string =>
  countUtf8Bytes(text) > MAX_PART_BYTE_COUNT
    ? truncatePart(text.slice(0, -1))
    : text;

const sanitizePart = (text: string): string =>
  truncatePart(
    text
      .replace(PATH_SEPARATORS, '-')
      .replace(UNSAFE_CHARACTERS, ' ')
      .replace(/\s+/g, ' '),
  ).replace(/^[\s.-]+|[\s.-]+$/g, '');

/** For example `S-V R&R - Pre-Sail Quick Check - 2027-05-03.pdf`. */
export const getPdfFileName = ({
  boatName,
  title,
  date,
}: Pick<PrintableDocument, 'boatName' | 'title' | 'date'>): string =>
  `${[boatName, title, date].map(sanitizePart).filter(Boolean).join(' - ')}.pdf`;
