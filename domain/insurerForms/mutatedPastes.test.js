import fc from 'fast-check';
import {parsePastedChecklist} from './parsePastedChecklist';

const RUN_OPTIONS = {seed: 4119, numRuns: 2500};
const RATING_LABELS = ['Serviceable', 'Monitor', 'Defective'];
const HEADINGS = ['Hull attachments', 'Deck level', 'Aloft', 'Spars'];
const TITLES = [
  'Chainplates',
  'Swages free of cracks, rust and distortion at both ends',
  'Standing rigging renewed within the last 10 years',
  '1x19 wire has no broken strands',
  'Are all turnbuckles locked with pins or rings?',
  'T-terminals seated in their backing plates (both sides)',
  'Lashings of at least 3.5 mm, with no chafe.',
  'Crack <2 mm & weeping at the étai fitting',
];

const MARKER_STYLES = [
  ({overall}) => [`${overall}`, `${overall}. `],
  ({overall}) => [`${overall}`, `${overall}\t`],
  ({item}) => [`${item}`, `(${item}) `],
  ({section, item}) => [`${section}.${item}`, `${section}.${item} `],
  ({section, item}) => [`${section}.${item}`, `☐ ${section}.${item} `],
  ({section, item}) => [
    `${' ABCD'[section]}${item}`,
    `${' ABCD'[section]}${item} `,
  ],
  ({item}) => [' abcde'[item], `${' abcde'[item]}) `],
  ...['- ', '• ', '\uf0b7\t', '[ ] '].map(bullet => () => ['', bullet]),
];

const sectionsArbitrary = fc.array(
  fc.shuffledSubarray(TITLES, {minLength: 2, maxLength: 5}),
  {minLength: 1, maxLength: HEADINGS.length},
);

const layoutArbitrary = fc.record({
  getMarker: fc.constantFrom(...MARKER_STYLES),
  headingFormat: fc.constantFrom(
    '%',
    '%:',
    '## %',
    '**%**',
    '\n%\n',
    '%\n-----',
  ),
  answerField: fc.constantFrom(
    '',
    ' ☐ ☐ ☐',
    '\t[ ] Serviceable\t[ ] Defective',
    ' ...... Yes / No',
  ),
  itemSuffix: fc.constantFrom('', '\n', '\nPage 1 of 2'),
  wrapWidth: fc.integer({min: 20, max: 70}),
  linePrefix: fc.constantFrom('', '> ', '> > ', '\t', '\ufeff  '),
  lineEnding: fc.constantFrom('\n', '\r\n', '\r', ' \n', '\u2028'),
  space: fc.constantFrom(' ', '  ', '\u00a0'),
});

const wrapText = (text, width) =>
  text.replace(new RegExp(`(.{1,${width}})(?: |$)`, 'g'), '$1\n').trim();

const buildPaste = (sections, layout) => {
  const items = [];
  const lines = sections.flatMap((titles, sectionIndex) => [
    layout.headingFormat.replace('%', HEADINGS[sectionIndex]),
    ...titles.map((title, itemIndex) => {
      const [number, marker] = layout.getMarker({
        section: sectionIndex + 1,
        item: itemIndex + 1,
        overall: items.length + 1,
      });
      items.push({section: HEADINGS[sectionIndex], number, title});
      return (
        marker +
        wrapText(title, layout.wrapWidth) +
        layout.answerField +
        layout.itemSuffix
      );
    }),
  ]);
  const text = lines
    .join('\n')
    .split('\n')
    .map(line => layout.linePrefix + line.replaceAll(' ', layout.space))
    .join(layout.lineEnding);
  return {text, items};
};

test('the layout of a paste does not change its items', () => {
  fc.assert(
    fc.property(sectionsArbitrary, layoutArbitrary, (sections, layout) => {
      const {text, items} = buildPaste(sections, layout);
      expect(parsePastedChecklist(text, RATING_LABELS).value.items).toEqual(
        items,
      );
    }),
    RUN_OPTIONS,
  );
});

test('every word of a scrambled paste is in an item, a section or the unused lines', () => {
  const fragmentArbitrary = fc.constantFrom(
    '\n',
    '\n',
    '\n\n',
    '\n1. ',
    '\n2 ',
    '\nA. ',
    '\n1.1 ',
    '\n- ',
    '\no ',
    '\n# ',
    '\n> ',
    ':',
    ',',
    '-',
    ' ☐ ',
    '____',
    ' Pass ',
    ' and ',
    ' word% ',
    ' Word% ',
    ' WORD% ',
  );
  const listWords = text => new Set(text.match(/word\d+/gi));
  fc.assert(
    fc.property(
      fc.array(fragmentArbitrary, {minLength: 10, maxLength: 60}),
      fragments => {
        const text = fragments
          .map((fragment, index) => fragment.replace('%', index))
          .join('');
        const result = parsePastedChecklist(text, RATING_LABELS);
        fc.pre(result.ok);
        expect(listWords(JSON.stringify(result.value))).toEqual(
          listWords(text),
        );
      },
    ),
    RUN_OPTIONS,
  );
});
