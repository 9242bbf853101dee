type TextParts = readonly (string | false | undefined)[];

/** Joins the parts that are not empty. */
export const joinText = (parts: TextParts, separator: string): string =>
  parts.filter(Boolean).join(separator);

/** `1x19 wire · 8 mm · Jun 2015`. */
export const joinDetails = (parts: TextParts): string => joinText(parts, ' · ');
