/** HTML that is already escaped. `markup` inserts it unchanged. */
export interface Markup {
  source: string;
}

type Interpolation = string | number | Markup | Markup[] | false | undefined;

const escapeText = (text: string): string =>
  text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);

const toSource = (value: Interpolation): string => {
  if (value === undefined || value === false) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(({source}) => source).join('');
  }
  return typeof value === 'object' ? value.source : escapeText(String(value));
};

/** A template tag that escapes every interpolated string. */
export const markup = (
  literals: TemplateStringsArray,
  ...values: Interpolation[]
): Markup => ({
  source: literals
    .map((literal, index) => literal + toSource(values[index]))
    .join(''),
});
