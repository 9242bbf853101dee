import {createMessages} from '../../i18n/createMessages';
import type {ReadingError} from '../../store/tension/tensionEditing';

export const tensionMessages = createMessages('tension', {
  tension: 'Tension',
  tensionSheet: 'Tension sheet',
  compareHaulOuts: 'Compare haul-outs',
  gaugePoints: 'Gauge points',
  unit: 'Unit',
  date: 'Date',
  gaugeName: 'Gauge name',
  gaugeNameHelp: 'Optional. Blank keeps the gauge last used.',
  retuned: 'Retuned',
  retunedHelp: 'Just adjusted. Drift is counted from here.',
  noEarlierReading: 'No earlier reading',
  notComparable: 'Not compared: another gauge or unit',
  firstOnScale: 'Nothing earlier to compare with',
  drift: 'Drifted over {percent}%',
  mistaken: 'Marked as mistaken, and left out of comparisons',
  inInspection: 'In an inspection',
  inOpenInspection: 'In an unfinished inspection',
  noComponentReadings:
    'No readings yet. Take one at each haul-out, with the same gauge, to see the trend.',
  showAllReadings: 'Show all {count, number} readings',
  noReadingsTitle: 'No tension readings yet',
  noReadingsText:
    'Measure each stay with a gauge at every haul-out. A wire that keeps going slack shows up here.',
  noStaysTitle: 'No stays to measure',
  noStaysText:
    'This boat has no stays. If it should have, edit it from Switch boat.',
  lastDiameter: 'Last: {size}, {date}',
  nominalDiameter: 'Nominal: {size}',
  noNominalDiameter: 'Nominal size not set',
});

export const readingErrorMessages = createMessages<ReadingError>(
  'readingError',
  {
    componentNotFound: 'Not saved: the stay has been replaced or removed.',
    readingNotFound: 'This reading has been deleted.',
    readOnly:
      'This reading belongs to an inspection and cannot be changed here.',
    invalidValue: 'Not saved: the reading is out of range.',
    futureDate: 'Not saved: the date is in the future.',
    gaugeNameTooLong: 'Not saved: the gauge name is too long.',
  },
);
