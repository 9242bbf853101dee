import type {ItemDefinitions} from '../itemDefinition';

export const runningGearItems = {
  furlerDrum: {
    title: 'Furler drum and swivel',
    lookFor:
      'Stiff or gritty turning, loose screws, and a halyard starting to wrap round the top of the foil.',
    howTo:
      'Slacken the sheets and turn the drum by hand while you watch the top. If it is stiff, look up and never use a winch. Choose N/A if there is no furler.',
    fair: 'rough bearings or a chafed furling line.',
    poor: 'a jam, a loose drum or a halyard wrap, which can untwist the forestay.',
    appliesTo: [],
    articleId: 'failureModes',
  },
  furlerFoil: {
    title: 'Furler foil',
    lookFor:
      'Open joints, missing screws and kinks in the tube that covers the forestay.',
    howTo:
      'Lower the sail: black marks on its luff show where a joint is working. Turn the foil and sight up it. The stay inside cannot be seen, so this says nothing of the wire.',
    fair: 'slight play or black marks at a joint.',
    poor: 'a parted joint, a kink, or a screw standing out far enough to catch the swivel.',
    appliesTo: [],
    articleId: 'failureModes',
  },
  halyardLead: {
    title: 'Halyard lead at the furler',
    lookFor:
      'A halyard that pulls away from the foil at the angle its maker gives, and spiral scratches from past wraps.',
    howTo:
      'With the sail hoisted and furled, look at the top swivel, the halyard’s guide and the stay just above the foil. Choose N/A if there is no furler.',
    fair: 'a worn guide, or a halyard that runs nearly parallel to the foil.',
    poor: 'wrap marks, or forestay strands opened like a birdcage.',
    appliesTo: [],
    articleId: 'failureModes',
  },
  halyards: {
    title: 'Halyards',
    lookFor: 'Chafe, hard or thin spots, tired splices and strained shackles.',
    howTo:
      'Tie on a light line and pull each halyard through to see all of it. Bend it where it sits on the sheave and in the clutch. Load it to see that the clutch and winch hold.',
    fair: 'a furry or faded cover. Do not climb on it.',
    poor: 'core showing, a thin spot, a slipping splice or broken wire strands.',
    appliesTo: [],
    articleId: 'goingAloft',
  },
} satisfies ItemDefinitions;
