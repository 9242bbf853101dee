import type {Column} from '../model';

// Percentages of the table's width.
const MIN_OPTION_WIDTH = 8;
const OPTION_PADDING_WIDTH = 1;
const CHARACTER_WIDTH = 0.95;
const MAX_TOTAL_OPTION_WIDTH = 62;

/** A printed column. A model column with options has one per option. */
export interface ColumnLayout {
  title: string;
  columnIndex: number;
  optionIndex?: number;
  className?: string;
  widthPercent: number;
}

const sumNumbers = (values: number[]): number =>
  values.reduce((sum, value) => sum + value, 0);

/** Fits the longest word, so that an insurer's `Unsatisfactory` is not broken. */
const getOptionWidth = (option: string): number => {
  const wordLength = Math.max(...option.split(' ').map(word => word.length));
  return Math.max(
    MIN_OPTION_WIDTH,
    wordLength * CHARACTER_WIDTH + OPTION_PADDING_WIDTH,
  );
};

export const layoutColumns = (columns: Column[]): ColumnLayout[] => {
  const preferredOptionWidth = sumNumbers(
    columns.flatMap(({options = []}) => options.map(getOptionWidth)),
  );
  const totalOptionWidth = Math.min(
    MAX_TOTAL_OPTION_WIDTH,
    preferredOptionWidth,
  );
  const totalWeight = sumNumbers(
    columns.filter(({options}) => !options).map(({weight}) => weight),
  );
  return columns.flatMap(
    ({title, weight, align, options}, columnIndex): ColumnLayout[] => {
      if (!options) {
        const widthPercent = ((100 - totalOptionWidth) * weight) / totalWeight;
        return [{title, columnIndex, className: align, widthPercent}];
      }
      return options.map((option, optionIndex) => ({
        title: option,
        columnIndex,
        optionIndex,
        className: 'option',
        widthPercent:
          (getOptionWidth(option) * totalOptionWidth) / preferredOptionWidth,
      }));
    },
  );
};
