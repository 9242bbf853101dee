import {v4 as createUuid} from 'uuid';

// Hermes has no `crypto`. Ids must be unique but need not be unpredictable.
const createRandomBytes = (): Uint8Array =>
  Uint8Array.from({length: 16}, () => Math.floor(Math.random() * 256));

export const createId = (): string => createUuid({rng: createRandomBytes});
