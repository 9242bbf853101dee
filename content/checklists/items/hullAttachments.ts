import type {ItemDefinitions} from '../itemDefinition';

export const hullAttachmentItems = {
  chainplateLeaks: {
    title: 'Leaks at the chainplates',
    lookFor:
      'Drips, salt trails or rust streaks below the metal plates that tie the stays to the hull.',
    howTo:
      'Open the lockers under each stay, at bow and stern too. Shine a torch where the plate comes through the deck and press a dry tissue there.',
    fair: 'dampness or an old water mark. A leak alone is reason to have the plate drawn out.',
    poor: 'rusty water or rust streaks coming from inside the deck.',
    appliesTo: ['chainplate'],
    articleId: 'chainplateFailures',
  },
  chainplateBolts: {
    title: 'Chainplates and bolts below deck',
    lookFor:
      'Cracks spreading from bolt holes, rusty nuts, and a clean strip that shows a plate has moved.',
    howTo:
      'Clean each plate and light it from the side. Use a mirror for its edges. Try each nut gently with a spanner, without tightening it.',
    fair: 'surface rust that cleans off, or one nut not quite tight.',
    poor: 'a crack, pits, a bent or wasted bolt, or a plate that has shifted.',
    appliesTo: ['chainplate'],
    articleId: 'chainplateFailures',
  },
  bulkheads: {
    title: 'Bulkheads, knees and tie rods',
    lookFor:
      'Rot, lifting veneer and cracked bonding in whatever the chainplates are bolted to.',
    howTo:
      'Tap round the bolts with a screwdriver handle: sound wood rings and wet wood thuds. Follow the bonding along the hull, and shake each tie rod.',
    fair: 'stained but hard wood, or crazed paint along a joint.',
    poor: 'soft wood, sunken washers, bonding parted from the hull or a loose tie rod.',
    appliesTo: [],
    articleId: 'chainplateFailures',
  },
  chainplatesOnDeck: {
    title: 'Chainplates above deck',
    lookFor:
      'Cracks beside the pin hole and at deck level, failed sealant, and deck lifting round the plate.',
    howTo:
      'Wipe the plate at the foot of every stay. Look at both faces and both edges, then check that it points straight along its stay.',
    fair: 'split sealant, or a stain that rubs off.',
    poor: 'any crack, an oval pin hole, a bent plate or a raised deck.',
    appliesTo: ['chainplate'],
    articleId: 'chainplateFailures',
  },
  chainplatesInDeck: {
    title: 'Chainplates inside the deck',
    lookFor:
      'Rust and damp in the deck slot, where most chainplate cracks begin.',
    howTo:
      'Lift each cover plate, pick out the sealant and look down the slot with a torch, then reseal. Only drawing a plate shows all of it: note which were drawn, and support the mast first.',
    fair: 'a damp slot beside bright metal. Have that plate drawn.',
    poor: 'pits, a crack, rust rising from the slot or a soft deck core.',
    appliesTo: ['chainplate'],
    articleId: 'chainplateFailures',
  },
  chainplateDyeTest: {
    title: 'Dye penetrant test of chainplates',
    lookFor:
      'Lines of dye beside pin holes, along welds, across bends and at deck level.',
    howTo:
      'Mask the deck, since dye stains it. Clean and dry each plate, keep it wet with penetrant for 20 minutes, wipe, and develop. The buried part stays untested.',
    fair: 'a few separate dots, which are pores or small pits.',
    poor: 'any line, or dots in a row.',
    appliesTo: ['chainplate'],
    articleId: 'dyePenetrant',
  },
  stemhead: {
    title: 'Stemhead fitting',
    lookFor:
      'Cracked welds, anchor damage, and gaps between the bow fitting and the hull.',
    howTo:
      'Follow each weld with a torch. Look at the strap down the stem from the pontoon or a dinghy, and at its nuts from inside the anchor locker.',
    fair: 'stained welds or split sealant.',
    poor: 'a cracked weld, a wasted bolt, or the fitting lifting from the hull.',
    appliesTo: [],
    articleId: 'chainplateFailures',
  },
  backstayFitting: {
    title: 'Hull at the backstay fitting',
    lookFor:
      'Crazing or a bulge where a backstay or runner is anchored, and dished backing plates.',
    howTo:
      'Sight across the transom or deck while a helper pulls on the stay. Then find the nuts and backing plate from inside the stern locker.',
    fair: 'fine crazing that does not move under load.',
    poor: 'laminate that flexes or cracks, or bolts pulling through.',
    appliesTo: [],
    articleId: 'chainplateFailures',
  },
  bowsprit: {
    title: 'Bowsprit and bobstay',
    lookFor:
      'Corrosion at the wet lower end of the bobstay, chafe from the anchor chain, and rot or cracks in the sprit.',
    howTo:
      'From a dinghy, scrub the lower end and look along the whole stay. Press the sprit under its bands and at its heel. Choose N/A if there is no bowsprit.',
    fair: 'staining, rub marks or broken varnish.',
    poor: 'a broken strand, worn links, pits, soft wood or a cracked weld.',
    appliesTo: ['bobstay'],
    articleId: 'rigAnatomy',
  },
} satisfies ItemDefinitions;
