import {
  applyTrace,
  commitDraftText,
  createMarkup,
  listMarks,
  undoLastMark,
} from './markup';

const EMPTY_MARKUP = createMarkup({width: 1000, height: 750});
const TEXT_PEN = {tool: 'text', color: 'red'};
const POINT = {x: 10, y: 20};

test('blank text is not a mark', () => {
  expect(listMarks({...EMPTY_MARKUP, draftText: '  '}, 'red')).toEqual([]);
});

test('a touch with the text tool moves the draft text', () => {
  const markup = applyTrace({...EMPTY_MARKUP, draftText: 'Rust'}, TEXT_PEN, [
    POINT,
  ]);
  expect(listMarks(markup, 'red')).toMatchObject([
    {text: 'Rust', center: POINT},
  ]);
});

test('committed text keeps its color', () => {
  const markup = commitDraftText(
    {...EMPTY_MARKUP, draftText: 'Rust'},
    'yellow',
  );
  expect(listMarks(markup, 'red')).toMatchObject([
    {text: 'Rust', color: 'yellow'},
  ]);
});

test('undo removes draft text before any earlier mark', () => {
  const circled = applyTrace(EMPTY_MARKUP, {tool: 'circle', color: 'red'}, [
    POINT,
  ]);
  expect(undoLastMark({...circled, draftText: 'Rust'})).toEqual(circled);
});
