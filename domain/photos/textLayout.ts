import type {Point} from '../diagram/geometry';
import {estimateTextWidth} from '../diagram/labelText';
import {LABEL_FONT_SIZE} from '../diagram/types';
import type {Size} from './imageSize';
import type {TextMark} from './marks';

const FONT_SIZE = 48;
const LINE_HEIGHT_EM = 1.25;
const BASELINE_EM = 0.95;
const USABLE_FRACTION = 0.96;

interface TextLayout {
  fontSize: number;
  /** Each point is the middle of the line's baseline. */
  lines: (Point & {text: string})[];
}

const estimateWidthInEm = (text: string): number =>
  estimateTextWidth(text) / LABEL_FONT_SIZE;

const wrapWords = (text: string, maxWidthInEm: number): string[] => {
  const lines: string[] = [];
  for (const word of text.trim().split(/\s+/)) {
    const lastLine = lines.at(-1);
    if (lastLine && estimateWidthInEm(`${lastLine} ${word}`) <= maxWidthInEm) {
      lines[lines.length - 1] = `${lastLine} ${word}`;
    } else {
      lines.push(word);
    }
  }
  return lines;
};

const clampCenter = (
  center: number,
  length: number,
  canvasLength: number,
): number => {
  const minCenter = (length + canvasLength * (1 - USABLE_FRACTION)) / 2;
  return Math.min(Math.max(center, minCenter), canvasLength - minCenter);
};

/** Wraps, shrinks and moves the text as needed to keep all of it on the photo. */
export const layOutText = (
  {text, center}: TextMark,
  canvas: Size,
): TextLayout => {
  const maxWidth = canvas.width * USABLE_FRACTION;
  const maxHeight = canvas.height * USABLE_FRACTION;
  const lines = wrapWords(text, maxWidth / FONT_SIZE);
  const widthInEm = Math.max(...lines.map(estimateWidthInEm));
  const heightInEm = lines.length * LINE_HEIGHT_EM;
  const fontSize = Math.min(
    FONT_SIZE,
    maxWidth / widthInEm,
    maxHeight / heightInEm,
  );
  const height = heightInEm * fontSize;
  const x = clampCenter(center.x, widthInEm * fontSize, canvas.width);
  const top = clampCenter(center.y, height, canvas.height) - height / 2;
  return {
    fontSize,
    lines: lines.map((line, index) => ({
      text: line,
      x,
      y: top + (index * LINE_HEIGHT_EM + BASELINE_EM) * fontSize,
    })),
  };
};
