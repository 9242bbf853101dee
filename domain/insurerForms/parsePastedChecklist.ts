import {createFailure, createSuccess, type Result} from '../result';
import {INSURER_FORM_LIMITS, type InsurerItemText} from './insurerForm';
import {getNumberStyle, isFirstInSequence} from './numbering';
import {buildParagraphs} from './paragraphs';
import {readPastedLines, type PastedLine} from './pastedLines';

export interface PastedChecklist {
  items: InsurerItemText[];
  /** Text that is in no item or section, for the owner to review. */
  unusedLines: string[];
}

export type PasteError = 'noItems' | 'tooManyItems' | 'textTooLong';

interface OutlineNode {
  line: PastedLine;
  depth: number;
}

interface OutlineLeaf {
  line: PastedLine;
  /** Outermost first. */
  headings: PastedLine[];
}

/** Outermost first, which is normally the order of first appearance. */
const listNumberStyles = (lines: readonly PastedLine[]): string[] => {
  const numbers = lines.map(({number}) => number).filter(Boolean);
  const lastStyle = getNumberStyle(numbers[numbers.length - 1] ?? '');
  const styles: string[] = [];
  for (const number of numbers) {
    const style = getNumberStyle(number);
    if (styles.includes(style)) {
      continue;
    }
    // A paste that starts mid-section has items before its first heading.
    if (styles.includes(lastStyle) && !isFirstInSequence(number)) {
      styles.unshift(style);
    } else {
      styles.push(style);
    }
  }
  return styles;
};

const buildOutline = (lines: readonly PastedLine[]): OutlineNode[] => {
  const levels = ['heading', ...listNumberStyles(lines), 'bullet', 'subBullet'];
  return lines
    .map(line => ({
      line,
      depth: levels.indexOf(
        line.number ? getNumberStyle(line.number) : line.kind,
      ),
    }))
    .filter(({line, depth}) => depth >= 0 && line.title !== '');
};

/** A node with deeper nodes under it is a heading. Every other entry is a leaf. */
const listLeaves = (outline: readonly OutlineNode[]): OutlineLeaf[] => {
  const leaves: OutlineLeaf[] = [];
  let ancestors: OutlineNode[] = [];
  outline.forEach((node, index) => {
    ancestors = ancestors.filter(({depth}) => depth < node.depth);
    const nextDepth = outline[index + 1]?.depth ?? 0;
    if (node.line.kind === 'heading' || nextDepth > node.depth) {
      ancestors.push(node);
    } else {
      leaves.push({line: node.line, headings: ancestors.map(({line}) => line)});
    }
  });
  return leaves;
};

/** A heading above every section is the form's title, not a section. */
const removeFormTitle = (leaves: OutlineLeaf[]): OutlineLeaf[] => {
  const firstHeading = leaves[0]?.headings[0];
  const isFormTitle = leaves.every(
    ({headings}) => headings.length > 1 && headings[0] === firstHeading,
  );
  return isFormTitle
    ? leaves.map(leaf => ({...leaf, headings: leaf.headings.slice(1)}))
    : leaves;
};

const removeTrailingColon = (text: string): string => text.replace(/ ?:$/, '');

/** `ratingLabels` are the insurer's rating words, which a form prints beside each item. */
export const parsePastedChecklist = (
  pastedText: string,
  ratingLabels: readonly string[],
  existingItemCount = 0,
): Result<PastedChecklist, PasteError> => {
  if (pastedText.length > INSURER_FORM_LIMITS.pastedText) {
    return createFailure('textTooLong');
  }
  const lines = readPastedLines(pastedText, ratingLabels);
  const boilerplate = lines.filter(({kind}) => kind === 'boilerplate');
  const paragraphs = buildParagraphs(
    lines.filter(({kind}) => kind !== 'boilerplate'),
  );
  const leaves = removeFormTitle(listLeaves(buildOutline(paragraphs)));
  if (leaves.length === 0) {
    return createFailure('noItems');
  }
  if (existingItemCount + leaves.length > INSURER_FORM_LIMITS.itemCount) {
    return createFailure('tooManyItems');
  }

  const usedLines = new Set(
    leaves.flatMap(({line, headings}) => [line, ...headings]),
  );
  const unusedLines = [...paragraphs, ...boilerplate].filter(
    line => !usedLines.has(line),
  );
  return createSuccess({
    items: leaves.map(({line, headings}) => ({
      section: headings.map(({text}) => removeTrailingColon(text)).join(' / '),
      number: line.number,
      title: removeTrailingColon(line.title),
    })),
    unusedLines: [...new Set(unusedLines.map(({text}) => text))],
  });
};
