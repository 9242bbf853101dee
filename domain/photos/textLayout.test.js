import {layOutText} from './textLayout';

const CANVAS = {width: 750, height: 1000};
const createLayout = (text, center = {x: 375, y: 500}) =>
  layOutText({text, center}, CANVAS);

test('a sentence wraps without losing a word', () => {
  const text = 'Two broken strands just above the swage, on the inboard side';
  const lines = createLayout(text).lines.map(line => line.text);
  expect(lines.length).toBeGreaterThan(1);
  expect(lines.join(' ')).toBe(text);
});

test('a word wider than the photo shrinks', () => {
  expect(createLayout('W'.repeat(50)).fontSize).toBeLessThan(CANVAS.width / 45);
});

test('text placed in a corner moves onto the photo', () => {
  const {fontSize, lines} = createLayout('Crack', {x: 0, y: 0});
  expect(lines[0].x).toBeGreaterThan(fontSize);
  expect(lines[0].y).toBeGreaterThan(fontSize);
});

test('a pasted page of text stays on the photo', () => {
  const {lines} = createLayout('rust stain '.repeat(200));
  expect(lines[0].y).toBeGreaterThan(0);
  expect(lines.at(-1).y).toBeLessThan(CANVAS.height);
});
