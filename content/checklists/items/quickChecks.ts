import type {ItemDefinitions} from '../itemDefinition';

export const quickCheckItems = {
  mastFoot: {
    title: 'Foot of the mast',
    lookFor:
      'Water, cracks or movement where the mast stands, and loose wedges where it passes through the deck.',
    howTo:
      'Shine a torch round the step and push on each wedge. If the mast stands on deck, look at the deck round it too. A mast with no stays depends wholly on these two points.',
    fair: 'standing water, white powder or one loose wedge.',
    poor: 'a crack, a sunken step, or a mast that moves in its step or partners.',
    appliesTo: ['mastStep', 'mastPartners'],
    articleId: 'rigAnatomy',
  },
  lowerTerminals: {
    title: 'Swages and other lower terminals',
    lookFor:
      'A hairline crack, rust or a bend in the metal sleeve on the bottom end of each stay.',
    howTo:
      'Slide any cover up. Wipe the sleeve and look at it from every side, most closely at the rim where the stay goes in. On fibre stays, look at the splice or end fitting.',
    fair: 'a rust stain that rubs off and leaves smooth metal.',
    poor: 'any crack, swelling or curve, or a stay pulling out. Do not sail until it is replaced.',
    appliesTo: ['swage'],
    articleId: 'swageInspection',
  },
  shrouds: {
    title: 'Shrouds',
    lookFor:
      'Broken strands, kinks or chafe on the stays at each side of the mast, and one that is slacker than its twin.',
    howTo:
      'Look closely just above each terminal, then follow the shroud up by eye. Push it at shoulder height and compare it with the same shroud on the other side.',
    fair: 'light staining, surface fuzz on fibre, or a pair that feels uneven.',
    poor: 'one broken strand, a kink, cut fibres, a split PBO cover, or a shroud hanging loose.',
    appliesTo: ['capShroud', 'intermediate', 'lower'],
    articleId: 'wireTypes',
  },
  forwardStays: {
    title: 'Forestay, inner stays and bobstay',
    lookFor:
      'Broken or opened strands, kinks, and wear from hanks, sheets or the anchor chain.',
    howTo:
      'At the bow, look at each stay where it leaves its terminal, then sight along it. With a furler, look under the drum and shake the foil to feel that the stay is tight.',
    fair: 'polished patches, light staining or more sag than usual.',
    poor: 'a broken strand, a kink, strands untwisting or cut fibres.',
    appliesTo: ['forestay', 'innerForestay', 'bobstay'],
    articleId: 'wireTypes',
  },
  aftStays: {
    title: 'Backstays, runners and triatic',
    lookFor:
      'Damage where the boom or battens strike, and at insulators, bridle plates and runner blocks.',
    howTo:
      'From the stern, follow each stay from deck to mast. Set up and release each runner. Use binoculars on a triatic, the stay between two mastheads.',
    fair: 'rub marks, light staining or surface fuzz on fibre.',
    poor: 'a broken strand, a kink, cut fibres or a cracked insulator.',
    appliesTo: ['backstay', 'runner', 'triatic'],
    articleId: 'rigAnatomy',
  },
  addedParts: {
    title: 'Stays and parts you added',
    lookFor:
      'Cracks, chafe and loose fastenings on anything you added to this boat’s component list by hand.',
    howTo:
      'Go to each one and follow its load from end to end: what it pulls on, and what holds that. Choose N/A if you have added nothing.',
    fair: 'surface wear or staining, with everything tight.',
    poor: 'anything cracked, bent, stranded or working loose.',
    appliesTo: ['customStay', 'other'],
    articleId: 'failureModes',
  },
  viewAloft: {
    title: 'Spreaders and masthead, from the deck',
    lookFor:
      'A drooping spreader, a shroud out of its spreader tip, or anything hanging or askew at the masthead.',
    howTo:
      'Use binoculars with the sun behind you, and compare port with starboard. Then search the deck for a fallen pin, a rivet head or black dust.',
    fair: 'a torn spreader boot, or black stains that show something above is wearing.',
    poor: 'a spreader or fitting out of position, or a fallen pin you cannot account for.',
    appliesTo: ['mastheadFitting'],
    articleId: 'failureModes',
  },
} satisfies ItemDefinitions;
