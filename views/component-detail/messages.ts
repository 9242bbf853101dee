import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('componentDetail', {
  overdueReason:
    'Red because it is past its {lifespan}-year life, whatever its rating.',
  pendingDefect:
    'Rated {rating} in an unfinished inspection. Its colour changes when that inspection is completed.',
  finding: 'Open finding since {date}',
  findingHelp:
    'It stays open until you replace this part or re-rate it with a reason.',
  inactive:
    '{status, select, replaced {This part has been replaced} other {This part is no longer on the boat}}. Its history is kept.',
  facts: 'Facts',
  age: 'Age',
  lifespan: 'Lifespan',
  lifespanYears: '{years, plural, one {# year} other {# years}}',
  fittings: 'Fittings',
  stay: 'On this stay',
  timeline: 'Timeline',
  hideRoutine: 'Hide {count, number} routine Good ratings',
  photo: 'Photo',
  measuredDiameter: 'Diameter measured: {size}',
  correction: 'Correction',
  installed: 'Installed',
  installedUnknown: 'Date unknown',
  removed: '{status, select, replaced {Replaced} other {Removed}}',
  lifeRevised: 'Install date or lifespan edited',
  previousLife: 'Before: installed {date}, {lifespanYears}-year life.',
  recordedOn: 'Recorded {date}',
  openSuccessor: 'See the part that replaced it',
  openPredecessor: 'See the part it replaced',
});
