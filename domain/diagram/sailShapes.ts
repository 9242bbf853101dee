import type {RigType} from '../records/boat';
import type {Component} from '../records/component';
import type {Rig} from '../records/inspection';
import {formatPath, formatPolyline, interpolatePoint} from './geometry';
import {drawSpar} from './mastFrame';
import type {ProfileMast} from './profile';
import type {Shape, StayLine} from './types';

const JUNK_BATTEN_FRACTIONS = [0.2, 0.4, 0.6, 0.8];

const drawBermudanSail = ({frame: {masthead}, boom}: ProfileMast): Shape[] => {
  const head = {x: masthead.x, y: masthead.y + 10};
  const leech = interpolatePoint({start: head, end: boom.end}, 0.45);
  const roach = (boom.start.x - boom.end.x) * 0.1;
  return [
    {
      paint: 'sail',
      path: formatPath`M${boom.start} L${head} Q${leech.x - roach} ${leech.y} ${boom.end} Z`,
    },
  ];
};

const drawGaffSail = ({frame: {masthead}, boom}: ProfileMast): Shape[] => {
  const luff = {start: boom.start, end: masthead};
  const throat = interpolatePoint(luff, 0.62);
  const peak = {
    x: interpolatePoint(boom, 0.68).x,
    y: interpolatePoint(luff, 0.94).y,
  };
  return [
    {paint: 'sail', path: formatPolyline([boom.start, throat, peak, boom.end])},
    drawSpar({start: throat, end: peak}),
  ];
};

const drawJunkSail = ({frame: {masthead}, boom}: ProfileMast): Shape[] => {
  const hoist = {start: boom.start, end: masthead};
  const boomLength = boom.start.x - boom.end.x;
  const tack = interpolatePoint(boom, -0.22);
  const throat = {x: tack.x, y: interpolatePoint(hoist, 0.7).y};
  const peak = {
    x: interpolatePoint(boom, 0.6).x,
    y: interpolatePoint(hoist, 0.92).y,
  };
  const battens = JUNK_BATTEN_FRACTIONS.map(fraction => {
    const {x, y} = interpolatePoint({start: boom.end, end: peak}, fraction);
    const roach = Math.sin(fraction ** 1.5 * Math.PI) * boomLength * 0.34;
    return {
      start: interpolatePoint({start: tack, end: throat}, fraction),
      end: {x: x - roach, y},
    };
  });
  const leech = battens.map(({end}) => end);
  return [
    {
      paint: 'sail',
      path: formatPolyline([throat, tack, boom.end, ...leech, peak]),
    },
    ...battens.map((batten): Shape => ({...drawSpar(batten), paint: 'batten'})),
    drawSpar({start: throat, end: peak}),
    drawSpar({start: tack, end: boom.start}),
  ];
};

export const drawMainsail = (mast: ProfileMast, rigType: RigType): Shape[] => {
  if (rigType === 'junk') {
    return drawJunkSail(mast);
  }
  return rigType === 'gaff' ? drawGaffSail(mast) : drawBermudanSail(mast);
};

const drawHeadsail = ({foot, head}: StayLine): Shape => {
  const luff = {start: foot, end: head};
  const tack = interpolatePoint(luff, 0.05);
  const peak = interpolatePoint(luff, 0.93);
  const clew = {x: interpolatePoint(luff, 0.82).x, y: tack.y - 12};
  return {
    paint: 'sail',
    path: formatPath`M${tack} L${peak} Q${clew.x + 4} ${(peak.y + clew.y) / 2} ${clew} Z`,
  };
};

/** A sail on each forestay of the foremost mast. A cat or a junk sets none. */
export const drawHeadsails = (
  {boat, masts}: Rig,
  lines: readonly StayLine[],
): Shape[] => {
  if (boat.rigType === 'cat' || boat.rigType === 'junk') {
    return [];
  }
  const carriesSail = ({role, mastId}: Component): boolean =>
    (role === 'forestay' || role === 'innerForestay') &&
    mastId === masts[0]?.id;
  return lines
    .filter(({components}) => components.some(carriesSail))
    .map(drawHeadsail);
};
