import type {Point} from '../diagram/geometry';
import type {Size} from './imageSize';
import type {Mark, MarkColor, MarkupTool, Trace} from './marks';

export interface Markup {
  marks: Mark[];
  /** The text being typed. It can be moved until it is committed. */
  draftText: string;
  draftCenter: Point;
}

export interface Pen {
  tool: MarkupTool;
  color: MarkColor;
}

export const createMarkup = (canvas: Size): Markup => ({
  marks: [],
  draftText: '',
  // Near the bottom edge, clear of the subject.
  draftCenter: {x: canvas.width / 2, y: canvas.height * 0.9},
});

/** Everything to draw, including the draft text in `color`. */
export const listMarks = (
  {marks, draftText, draftCenter}: Markup,
  color: MarkColor,
): Mark[] =>
  draftText.trim() === ''
    ? marks
    : [...marks, {tool: 'text', color, text: draftText, center: draftCenter}];

export const applyTrace = (
  markup: Markup,
  {tool, color}: Pen,
  trace: Trace,
): Markup =>
  tool === 'text'
    ? {...markup, draftCenter: trace.at(-1) ?? trace[0]}
    : {...markup, marks: [...markup.marks, {tool, color, trace}]};

export const commitDraftText = (markup: Markup, color: MarkColor): Markup => ({
  ...markup,
  marks: listMarks(markup, color),
  draftText: '',
});

export const undoLastMark = (markup: Markup): Markup => ({
  ...markup,
  marks:
    markup.draftText.trim() === '' ? markup.marks.slice(0, -1) : markup.marks,
  draftText: '',
});
