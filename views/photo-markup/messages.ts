import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('photoMarkup', {
  title: 'Mark up photo',
  subtitle: 'The original is kept',
  tool: 'Tool',
  circle: 'Circle',
  arrow: 'Arrow',
  freehand: 'Freehand',
  text: 'Text',
  circleHint: 'Tap the spot, or drag across it.',
  arrowHint: 'Tap the spot, or drag towards it.',
  freehandHint: 'Draw with your finger.',
  textHint: 'Type below, then tap where it goes.',
  color: 'Colour',
  red: 'Red',
  yellow: 'Yellow',
  canvas:
    'Photo with {count, plural, =0 {no marks} one {# mark} other {# marks}}',
  draftText: 'Text on the photo',
  saving: 'Saving the marked copy',
  flattenFailed:
    'The marked copy could not be made. Your marks are still here, so try again.',
});
