import {parsePastedChecklist} from './parsePastedChecklist';

const parseText = text =>
  parsePastedChecklist(text, ['Sound', 'Monitor', 'Defective']);
const listRows = text =>
  parseText(text).value.items.map(({section, number, title}) =>
    [section, number, title].join('|'),
  );
const listTitles = text => parseText(text).value.items.map(item => item.title);
const buildList = itemCount =>
  Array.from(
    {length: itemCount},
    (_, index) => `${index + 1}. Check part`,
  ).join('\n');

describe('numbering', () => {
  test.each([
    ['1. ', '2. ', '1', '2'],
    ['1.', '2.', '1', '2'],
    ['1) ', '2) ', '1', '2'],
    ['(a) ', '(b) ', 'a', 'b'],
    ['1\t', '2\t', '1', '2'],
    ['09 ', '10 ', '09', '10'],
    ['1 - ', '2 - ', '1', '2'],
    ['2.9 ', '2.10 ', '2.9', '2.10'],
    ['B3 ', 'B4 ', 'B3', 'B4'],
    ['iii. ', 'iv. ', 'iii', 'iv'],
    ['4. ', '4a. ', '4', '4a'],
    ['1.1\n', '1.2\n', '1.1', '1.2'],
  ])(
    'keeps the numbers of %j and %j',
    (first, second, firstNumber, secondNumber) => {
      expect(listRows(`${first}Swages\n${second}Toggles`)).toEqual([
        `|${firstNumber}|Swages`,
        `|${secondNumber}|Toggles`,
      ]);
    },
  );

  test.each([
    '1x19 wire',
    '1 x 19 wire',
    '316 Stainless plates',
    '10 years since renewal',
    '3.5 mm lashings',
    'U-bolts',
    'A sound mast step',
    'D1 lowers',
    'PBO',
  ])('reads no number or heading in %j', title => {
    expect(listRows(`${title}\nToggles`)).toEqual([`||${title}`, '||Toggles']);
  });

  test('reads D1 as a number on a lettered form', () => {
    expect(listRows('C1 Forestay\nD1 Tangs')).toEqual([
      '|C1|Forestay',
      '|D1|Tangs',
    ]);
  });
});

describe('markup', () => {
  test.each([
    '- ',
    '-',
    '* ',
    '• ',
    '•\t',
    '\uf0b7 ',
    '☐ ',
    '[ ] ',
    '- [x] ',
    '> ',
    '>> - ',
  ])('removes the prefix %j', prefix => {
    expect(listRows(`${prefix}Swages\n${prefix}Toggles`)).toEqual([
      '||Swages',
      '||Toggles',
    ]);
  });

  test.each([
    ' ☐ ☐ ☐',
    '\t[ ]\t[ ]',
    ' ☐ Sound ☐ Monitor ☐ Defective ☐ N/A',
    ' Pass ☐ Fail ☐',
    ' ........ Yes / No',
    ' (Sound/Monitor/Defective)',
    ': ________',
  ])('removes the answer field %j', suffix => {
    expect(listTitles(`Swages${suffix}\nToggles${suffix}`)).toEqual([
      'Swages',
      'Toggles',
    ]);
  });

  test.each(['', ' ☐ ☐ ☐', ' ☐ Sound ☐ Defective', ' Sound / Defective'])(
    'keeps a rating word that ends the title, before %j',
    suffix => {
      expect(listTitles(`Bulkheads are sound${suffix}`)).toEqual([
        'Bulkheads are sound',
      ]);
    },
  );

  test('treats rating labels as text, not as patterns', () => {
    const result = parsePastedChecklist('Swages ☐ OK (+) ☐ [?', [
      'OK (+)',
      '[?',
      '',
    ]);
    expect(result.value.items[0].title).toBe('Swages');
  });

  test('expands ligatures but not fractions', () => {
    expect(listTitles('End ﬁttings over 1½ in')).toEqual([
      'End fittings over 1½ in',
    ]);
  });
});

describe('headings', () => {
  test.each([
    ['DECK\nSwages\nALOFT\nTangs', ['DECK||Swages', 'ALOFT||Tangs']],
    ['Deck:\nSwages\nAloft:\nTangs', ['Deck||Swages', 'Aloft||Tangs']],
    ['## Deck\nSwages\n**Aloft**\nTangs', ['Deck||Swages', 'Aloft||Tangs']],
    ['Deck\n- Swages\nAloft\n- Tangs', ['Deck||Swages', 'Aloft||Tangs']],
    ['Deck\nSwages ☐\nAloft\nTangs ☐', ['Deck||Swages', 'Aloft||Tangs']],
    ['• Deck\no Swages\n• Aloft\no Tangs', ['Deck||Swages', 'Aloft||Tangs']],
    ['Part 1\nSwages\nPart 2\nTangs', ['Part 1||Swages', 'Part 2||Tangs']],
    [
      '1 Deck\n1.1 Swages\n2 Aloft\n2.1 Tangs',
      ['1 Deck|1.1|Swages', '2 Aloft|2.1|Tangs'],
    ],
    [
      'A. Deck\n1. Swages\nB. Aloft\n2. Tangs',
      ['A. Deck|1|Swages', 'B. Aloft|2|Tangs'],
    ],
    [
      '1. Deck\nA. Swages\n2. Aloft\nA. Tangs',
      ['1. Deck|A|Swages', '2. Aloft|A|Tangs'],
    ],
    [
      'A. Deck\nSwages\nPins\nB. Aloft\nTangs',
      ['A. Deck||Swages', 'A. Deck||Pins', 'B. Aloft||Tangs'],
    ],
    ['4. Swages\nB. Aloft\n5. Tangs', ['|4|Swages', 'B. Aloft|5|Tangs']],
    [
      'B. Deck\n4. Swages\nC. Aloft\n5. Tangs',
      ['B. Deck|4|Swages', 'C. Aloft|5|Tangs'],
    ],
    ['SWAGES\nTANGS', ['||SWAGES', '||TANGS']],
    ['SWAGES\nTANGS\n1x19 WIRE', ['||SWAGES', '||TANGS', '||1x19 WIRE']],
    ['Swages:\nTangs:', ['||Swages', '||Tangs']],
  ])('reads %j', (text, expectedRows) => {
    expect(listRows(text)).toEqual(expectedRows);
  });

  test.each([
    'A. Deck\nA1 Swages\nPage 1 of 2\nHarbour Mutual Ltd\nA2 Pins',
    'RIG REPORT\nA. Deck\n1. Swages\n\nRIG REPORT\n2. Pins',
  ])('continues the section past the page header in %j', text => {
    expect(parseText(text).value.items).toMatchObject([
      {section: 'A. Deck', title: 'Swages'},
      {section: 'A. Deck', title: 'Pins'},
    ]);
  });

  test('joins nested headings', () => {
    expect(
      listRows('A. Hull\n1. Chainplates\na) above\nb) below\n2. Stemhead'),
    ).toEqual([
      'A. Hull / 1. Chainplates|a|above',
      'A. Hull / 1. Chainplates|b|below',
      'A. Hull|2|Stemhead',
    ]);
  });
});

describe('wrapped lines', () => {
  test.each([
    ['Swages free\nof cracks', 'Swages free of cracks'],
    ['Serviced as in the\nOwner Manual', 'Serviced as in the Owner Manual'],
    ['Renewed within\n3 years', 'Renewed within 3 years'],
    ['Seating of T-\nterminals', 'Seating of T-terminals'],
    ['Wire renewed.\nState the date.', 'Wire renewed. State the date.'],
    ['Swages free\nPage 1 of 2\nof cracks', 'Swages free of cracks'],
    ['Swages free\n\nPage 1 of 2\n\nof cracks', 'Swages free of cracks'],
    ['Swages free\nof cracks ☐ ☐ ☐', 'Swages free of cracks'],
  ])('joins %j', (wrapped, expectedTitle) => {
    expect(listTitles(`1. ${wrapped}\n2. Toggles`)).toEqual([
      expectedTitle,
      'Toggles',
    ]);
  });

  test('keeps a bare item that starts with a digit apart', () => {
    expect(
      listTitles('Turnbuckles, toggles and clevis pins\n1x19 wire'),
    ).toHaveLength(2);
  });

  test('joins the description under each numbered item', () => {
    expect(
      listTitles(
        'RIG REPORT\nA. Deck\nA1 Swages\nNo cracks\nA2 Pins\nAll spread\nB. Aloft\nB1 Tangs',
      ),
    ).toEqual(['Swages No cracks', 'Pins All spread', 'Tangs']);
  });

  test('keeps short lower-case lines apart', () => {
    expect(listTitles('Swages\ntoggles\ntangs')).toEqual([
      'Swages',
      'toggles',
      'tangs',
    ]);
  });
});

describe('unused lines', () => {
  test('reports the prose around a list', () => {
    const {value} = parseText(
      'Dear owner,\n\nPlease check these.\n\n1. Swages\n2. Tangs\n\nKind regards',
    );
    expect(value.unusedLines).toEqual([
      'Dear owner,',
      'Please check these.',
      'Kind regards',
    ]);
  });

  test('reports the title, column header and page number of a PDF', () => {
    const {value} = parseText(
      'RIG REPORT\nItem Sound Monitor Defective\nA. Deck\nA1 Swages\nPage 1 of 2\nB. Aloft\nB1 Tangs',
    );
    expect(value.unusedLines).toEqual([
      'RIG REPORT',
      'Item Sound Monitor Defective',
      'Page 1 of 2',
    ]);
  });
});

describe('limits', () => {
  test('accepts 300 items', () => {
    expect(listTitles(buildList(300))).toHaveLength(300);
  });

  test('refuses 301 items', () => {
    expect(parseText(buildList(301)).error).toBe('tooManyItems');
  });

  test('counts the items that a form already has', () => {
    expect(parsePastedChecklist(buildList(2), [], 299).error).toBe(
      'tooManyItems',
    );
  });

  test('refuses more than 100,000 characters', () => {
    expect(parseText('x'.repeat(100_001)).error).toBe('textTooLong');
  });

  test.each(['', ' \r\n\t', '-----\n☐ ☐'])('finds no items in %j', text => {
    expect(parseText(text).error).toBe('noItems');
  });
});
