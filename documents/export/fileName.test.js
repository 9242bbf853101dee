import fc from 'fast-check';
import {getPdfFileName} from './fileName';

const DATE = '2027-05-03';

test.each([
  ['S/V R&R', 'S-V R&R - Rig Summary - 2027-05-03.pdf'],
  ['Sjöjungfrun’s Rest', 'Sjöjungfrun’s Rest - Rig Summary - 2027-05-03.pdf'],
  ['../../etc', 'etc - Rig Summary - 2027-05-03.pdf'],
  ['100% "Fun" #2?', '100 Fun 2 - Rig Summary - 2027-05-03.pdf'],
  ['🌊', 'Rig Summary - 2027-05-03.pdf'],
])('a boat named %s exports as %s', (boatName, expectedName) => {
  expect(getPdfFileName({boatName, title: 'Rig Summary', date: DATE})).toBe(
    expectedName,
  );
});

test('any text gives one visible, URI-safe path segment', () => {
  const textArbitrary = fc.oneof(
    fc.string({unit: 'binary-ascii'}),
    fc.string({unit: 'binary'}),
  );
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (boatName, title) => {
      expect(getPdfFileName({boatName, title, date: DATE})).toMatch(
        /^(?!\.)[^/\\:*?"<>|#%\p{Cc}\p{Cs}]+\.pdf$/u,
      );
    }),
    {seed: 4},
  );
});

test('the longest names fit in 255 bytes', () => {
  const text = '帆'.repeat(200);

  const fileName = getPdfFileName({boatName: text, title: text, date: DATE});

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
