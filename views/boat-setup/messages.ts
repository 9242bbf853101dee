import type {RigType} from '../../domain/records/boat';
import type {VariationName} from '../../domain/rig/variations';
import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('boatSetup', {
  editTitle: 'Edit boat',
  progress: 'Step {number} of {count}',
  saveBoat: 'Save boat',
  skipToReview: 'Skip to review',
  largeRigTitle: 'Save all {count} components?',
  largeRigText:
    'That is more than {limit}, which is normal for a boat with two or more masts. You can remove any of them later.',
  largeRigConfirm: 'Save {count} components',
  keepReviewing: 'Keep reviewing',

  boatName: 'Boat name',
  length: 'Length',
  boatDetailsHelp: 'Make, year, hull number, insurer and age limit',

  mastCount: 'Number of masts',
  masts: '{count, plural, one {# mast} other {# masts}}',
  junkHelp: 'For a junk with one mast, go back and choose Other.',
  mastTitle:
    '{position, select, other {{name}} fore {Foremast} main {Main mast} mizzen {Mizzen mast}}',
  mastSupport: 'Does it have stays?',
  stayed: 'Has stays',
  unstayed: 'Freestanding',
  spreaderCount: 'Spreaders on each side',
  spreaders: '{count, plural, one {# spreader} other {# spreaders}}',

  sameForAll:
    'Same for all stays. The date also goes to their swages, turnbuckles and toggles.',
  sameForAllNew:
    'Same for all the stays you are adding. Those already on the boat keep their details.',
  unstayedHelp: 'When were the mast’s fittings installed?',
  chainplates: 'Chainplates',
  chainplateQuestion: 'Were they replaced at the same time?',
  chainplateHelp: 'Chainplates are often as old as the boat.',
  chainplateDate: 'Chainplates fitted',
  eachStay: 'Stay by stay',
  eachStayHelp: 'Tap a stay if its material, date or diameter differs.',

  componentCount: '{count, plural, one {# component} other {# components}}',
  checkFields: 'Check the marked fields.',
  noComponents: 'Keep or add at least one component.',
  variations: 'Does yours differ?',
  components: 'Components',
  editComponent: 'Edit {name}',
  removeComponent: 'Remove {name}',
  restoreComponent: 'Restore {name}',
  removed: 'Removed',

  changes: 'What will change',
  changeCounts: 'Components to add: {added}. To remove: {removed}.',
  noChanges: 'No component is added, renamed or removed.',
  added: '{count} added, not rated yet',
  renamed: '{count} renamed',
  retired: '{count} retired, history kept',
  deleted: '{count} deleted, with no history to keep',
  withFittings:
    '{name}{count, plural, =0 {} one { with # fitting} other { with # fittings}}',
  removalReason: 'Reason for removing',
  reasonInvalid: 'Not saved yet. Check the reason for removing.',
  removalReasonHelp: 'This closes the open findings on: {names}.',
});

export const stepMessages = createMessages('boatSetup.step', {
  name: 'Your boat',
  rigType: 'Rig type',
  masts: 'Masts and spreaders',
  details: 'Material and age',
  review: 'Review',
});

export const chainplateAgeMessages = createMessages('boatSetup.chainplateAge', {
  unknown: 'Not sure',
  sameAsStay: 'Same time',
  otherDate: 'Another date',
});

export const rigTypeHelpMessages = createMessages<RigType>(
  'boatSetup.rigType',
  {
    sloop: 'Forestay to the masthead',
    cutter: 'With an inner forestay',
    fractional: 'Forestay ends lower',
    ketch: 'Main and mizzen',
    yawl: 'Small mizzen, far aft',
    schooner: 'Shorter mast in front',
    gaff: 'Four-sided mainsail',
    junk: 'Fully battened sails',
    cat: 'One mast, in the bow',
    other: 'One to seven masts',
  },
);

export const variationMessages = createMessages<VariationName>(
  'boatSetup.variation',
  {
    singleLowers: 'Single lowers',
    noBackstay: 'No backstay',
    twinBackstays: 'Twin backstays',
    runners: 'Runners',
    noRunners: 'No runners',
    noForestay:
      '{position, select, mizzen {No mizzen forestay} other {No forestay}}',
    babyStay: 'Baby stay',
    innerForestay: 'Inner forestay',
    triatic: 'Triatic',
    bobstay: 'Bobstay',
    noChainplates: 'No chainplates',
    mastSupports: 'Mast step and partners',
  },
);
