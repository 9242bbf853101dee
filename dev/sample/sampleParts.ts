import {subDays} from 'date-fns/subDays';
import {indexById} from '../../domain/collections';
import {toTimestamp} from '../../domain/dates';
import type {ComponentKind} from '../../domain/records/component';
import type {Database} from '../../domain/records/database';
import type {Part, Quote} from '../../domain/records/quote';
import type {Simulation} from './simulation';

const SIZES_MM = [5, 6, 7, 8, 10];
const QUOTE_SIZE = '8 mm';
const CURRENCY = 'GBP';
const QUOTE_TITLES = ['Full re-rig, chandlery', 'Lowers only', 'Winter spares'];

const PART_TYPES: {name: string; kind: ComponentKind; pricePerMm: number}[] = [
  {name: 'Lower shroud, made up', kind: 'lower', pricePerMm: 13.4},
  {name: 'Swage stud', kind: 'swage', pricePerMm: 3.1},
  {name: 'Open-body turnbuckle', kind: 'turnbuckle', pricePerMm: 11.25},
  {name: 'Eye-and-jaw toggle', kind: 'toggle', pricePerMm: 4.8},
  {name: 'Cap shroud, made up', kind: 'capShroud', pricePerMm: 24.5},
  {name: 'Forestay, made up', kind: 'forestay', pricePerMm: 26},
  {name: 'Backstay, made up', kind: 'backstay', pricePerMm: 27.3},
  {name: 'Strap chainplate', kind: 'chainplate', pricePerMm: 9.5},
];

/** 40 catalog parts, and three quotes for each boat. */
export const createSampleParts = ({
  createId,
  getState,
  now,
}: Simulation): Pick<Database, 'parts' | 'quotes'> => {
  const parts = PART_TYPES.flatMap(({name, kind, pricePerMm}) =>
    SIZES_MM.map((size): Part => ({
      id: createId(),
      name,
      kind,
      material: name.endsWith('made up') ? 'wire1x19' : 'stainlessHardware',
      size: `${size} mm`,
      unitPrice: (size * pricePerMm).toFixed(2),
      currency: CURRENCY,
      supplier: 'Harbour chandlery',
    })),
  );
  const quotedParts = parts.filter(({size}) => size === QUOTE_SIZE);
  const quotes = Object.keys(getState().boats).flatMap(boatId =>
    QUOTE_TITLES.map((title, index): Quote => ({
      id: createId(),
      boatId,
      title,
      currency: CURRENCY,
      createdAt: toTimestamp(subDays(now, 40 * index)),
      lines: quotedParts
        .slice(0, quotedParts.length - 3 * index)
        .map(({id, name, kind, size, unitPrice}) => ({
          id: createId(),
          partId: id,
          description: `${name}, ${size}`,
          quantity: kind === 'forestay' || kind === 'backstay' ? 1 : 2,
          unitPrice,
        })),
    })),
  );
  return {parts: indexById(parts), quotes: indexById(quotes)};
};
