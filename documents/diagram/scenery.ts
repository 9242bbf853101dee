import tinycolor from 'tinycolor2';
import type {Shape} from '../../domain/diagram/types';
import type {Colors} from '../../helpers/palette';
import {createPath, type DrawingElement, type PathAttributes} from './elements';

/** The boat is drawn in blues, since gray would read as an unrated condition. */
export const drawScenery = (
  shapes: readonly Shape[],
  {action, background, isDark}: Colors,
  sailOpacity = 0.08,
): DrawingElement[] => {
  const mixAction = (base: string, percent: number): string =>
    tinycolor.mix(base, action, percent).toHexString();
  const hull = mixAction('#000000', isDark ? 62 : 45);
  const spar = isDark ? mixAction('#ffffff', 55) : hull;
  const paints: Record<Shape['paint'], Partial<PathAttributes>> = {
    water: {fill: mixAction(background, 12)},
    keel: {fill: mixAction(background, 24)},
    hull: {fill: hull},
    stripe: {stroke: mixAction('#ffffff', 12), strokeWidth: 1.2},
    cabin: {fill: mixAction(background, 20), stroke: hull, strokeWidth: 1},
    sail: {fill: action, fillOpacity: sailOpacity},
    batten: {stroke: mixAction(background, 50), strokeWidth: 1.6},
    mast: {fill: spar},
    spar: {stroke: spar, strokeWidth: 2.6},
  };
  return shapes.map(({path, paint}) => createPath(path, paints[paint]));
};
