const FAULT_NAMES = [
  'readError',
  'writeError',
  'lowStorage',
  'fileWriteError',
  'cameraDenied',
  'shareUnavailable',
  'pdfFailure',
] as const;

export type FaultName = (typeof FAULT_NAMES)[number];

/** The faults that are switched on. Stand-ins read it on every call. */
export type Faults = ReadonlySet<FaultName>;

export const parseFaultName = (text: string): FaultName => {
  const faultName = FAULT_NAMES.find(name => name === text);
  if (!faultName) {
    throw new Error(
      `Unknown fault "${text}". Expected one of: ${FAULT_NAMES.join(', ')}.`,
    );
  }
  return faultName;
};
