import type {MarkColor} from '../../domain/photos/marks';

/** The same in every theme. The outline shows a mark on any background. */
export const MARK_PAINT: Record<MarkColor, {fill: string; outline: string}> = {
  red: {fill: '#ff1f1f', outline: '#ffffff'},
  yellow: {fill: '#ffe600', outline: '#000000'},
};
