import {createMessages} from '../../i18n/createMessages';
import type {CalibrationError} from '../../store/tension/gaugeCalibrations';

export const messages = createMessages('gaugePointsForm', {
  editTitle: 'Edit gauge points',
  gaugeNameHelp: 'As on your readings. Blank if they name no gauge.',
  wireDiameter: 'Wire diameter',
  loadUnit: 'Load unit',
  points: 'Points from the label',
  pointsHelp:
    'Loads are estimated between these points and never beyond them, so copy as many as you can.',
  reading: 'Reading {number}',
  load: 'Load {number}',
  wrongUnit:
    'Enter this in {unit, select, gauge {gauge units} other {{unit}}}.',
  addPoint: 'Add point',
  stays: 'Stays of this size',
  staysHelp:
    'These stays have no diameter yet, so they show no load. Tick those that are this size.',
  deletePoints: 'Delete gauge points',
  deleteTitle: 'Delete these gauge points?',
  deleteMessage: 'Your readings are kept, but they will show no load.',
});

export const errorMessages = createMessages<CalibrationError>(
  'calibrationError',
  {
    tooFewPoints: 'Enter at least two points.',
    tooManyPoints: 'There are too many points.',
    invalidPoint: 'One of the points is out of range.',
    notAscending:
      'Check the points: each higher reading needs a higher load, and no reading can appear twice.',
    gaugeNameTooLong: 'The gauge name is too long.',
    duplicate:
      'This gauge already has points for this size. Edit those instead.',
  },
);
