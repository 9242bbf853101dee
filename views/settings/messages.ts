import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('settings', {
  preferences: 'Preferences',
  warningThreshold: 'Warning threshold',
  warningHint:
    'A component is marked “Due soon” when it has this much life left, or less.',
  years: '{count, plural, one {# year} other {# years}}',
  tensionUnits: 'Tension units',
  tensionHint:
    'For new readings. Saved readings keep the unit they were taken in.',
  lengthUnits: 'Length units',
  metric: 'Metres and mm',
  imperial: 'Feet and inches',
  theme: 'Theme',
  system: 'System',
  light: 'Light',
  dark: 'Dark',
  about: 'About Stayward',
  aboutDescription: 'Version, privacy and libraries',
});
