import {ALL_STAYS, type ItemDefinitions} from '../itemDefinition';

export const stormDamageItems = {
  strainedStructure: {
    title: 'Bulkheads and hull strained',
    lookFor:
      'Fresh splinters, white cracks in the bonding and new gaps wherever the rig pulls on the hull.',
    howTo:
      'Open the lockers under every stay and follow each bulkhead or knee round its edge with a torch. Try the doors, and compare with earlier photos.',
    fair: 'newly cracked paint, or a door that now sticks.',
    poor: 'torn bonding, split wood or a bulkhead that has moved.',
    appliesTo: [],
    articleId: 'chainplateFailures',
  },
  shiftedMast: {
    title: 'Mast shifted at step or partners',
    lookFor:
      'Fresh scrape marks at the heel, fallen wedges, a torn boot, or a dip in the deck under the mast.',
    howTo:
      'Compare the heel with its old dirt line. Push every wedge and sight along the compression post. On a freestanding mast, go all round it at deck level.',
    fair: 'a loosened wedge or a torn boot.',
    poor: 'a heel that has moved, a crushed step, or a crack in the mast or its collar.',
    appliesTo: ['mastStep', 'mastPartners'],
    articleId: 'rigAnatomy',
  },
  pulledChainplates: {
    title: 'Chainplates pulled',
    lookFor:
      'A band of clean metal above the deck, torn sealant, tilted bolts and new leaks.',
    howTo:
      'Look at each plate’s bolts from below. On deck, lay a straightedge beside the plate to show any lifting. Include the bow and stern fittings.',
    fair: 'a new leak at a plate that has not moved.',
    poor: 'a plate that has risen, bent or cracked, or a raised deck.',
    appliesTo: ['chainplate'],
    articleId: 'chainplateFailures',
  },
  overloadedFittings: {
    title: 'Turnbuckles, toggles and pins bent',
    lookFor:
      'Bent studs, spread jaws, stretched holes, and split pins torn out by flogging sheets.',
    howTo:
      'Strip off covers and tape. Hold a straightedge along each turnbuckle, look for a crescent of daylight beside each pin, and touch every split pin.',
    fair: 'a bent split pin or ring that is still holding.',
    poor: 'any loaded part bent, stretched, cracked or unwound, or a pin missing.',
    appliesTo: ['turnbuckle', 'toggle'],
    articleId: 'failureModes',
  },
  slippedTerminals: {
    title: 'Terminals cracked or slipped',
    lookFor:
      'Bright wire newly drawn out of a terminal, a fresh crack or curve, or a splice that has pulled.',
    howTo:
      'Rinse off the salt. Go round each lower terminal with a loupe, then hold a straightedge along it. Check both sides: slack leeward rigging takes shock loads too.',
    fair: 'a scuff from a sheet or shackle on a straight, uncracked terminal.',
    poor: 'any slip, crack or curve. Do not sail until it is replaced.',
    appliesTo: ['swage'],
    articleId: 'swageInspection',
  },
  damagedStays: {
    title: 'Stays stranded or kinked',
    lookFor:
      'Newly broken strands, kinks where a spar struck, and fibre burnt or cut by a sheet.',
    howTo:
      'With gloves on, run nylon along each wire down to its terminal. Sight up rod and feel along fibre. Follow the rest of each stay with binoculars.',
    fair: 'new rub marks or surface fuzz.',
    poor: 'one broken strand, a kink, melted or cut fibres, or a split PBO cover.',
    appliesTo: ALL_STAYS,
    articleId: 'stockingTest',
  },
  lostTension: {
    title: 'Tension lost',
    lookFor:
      'A stay that is slacker than before the blow, which means that something has stretched or moved.',
    howTo:
      'Before adjusting anything, read each stay with your usual gauge, or push it and compare it with its twin. Trace a slack stay from end to end for the cause.',
    fair: 'a reading down by more than 10%, with no damage to be found.',
    poor: 'a stay hanging loose, or still getting slacker.',
    appliesTo: ALL_STAYS,
    measurement: 'tension',
    articleId: 'tensionGauge',
  },
  damagedBoom: {
    title: 'Boom, gooseneck and furler strained',
    lookFor:
      'Damage from a crash gybe or a flogging sail: a creased boom, sheared rivets, a twisted foil.',
    howTo:
      'Support the boom, sight along it and shake it at the gooseneck and vang. Turn the furler by hand only, watching its top for a wrapped halyard.',
    fair: 'new play in a joint, or a chafed line.',
    poor: 'a crease, a crack, sheared rivets, a kinked foil or a halyard wrap.',
    appliesTo: [],
    articleId: 'failureModes',
  },
  buckledMast: {
    title: 'Mast bent, dented or struck',
    lookFor:
      'A new bend or a ripple in the wall. After lightning, small arc pits and heat colours on any metal.',
    howTo:
      'Sight up the track and both sides of each mast. Use binoculars at the spreaders. After a strike, call a professional even if you find nothing.',
    fair: 'scraped paint, or a slight, smooth curve from uneven tension.',
    poor: 'a kink, dent, ripple or crack, or any sign of lightning.',
    appliesTo: [],
    articleId: 'failureModes',
  },
  displacedAloft: {
    title: 'Spreaders and masthead displaced',
    lookFor:
      'A spreader knocked down or aft, a terminal half out of its slot, and gear missing from the masthead.',
    howTo:
      'Use binoculars from ahead, astern and each side, then enlarge a photo of each fitting. Search the deck and scuppers for fallen pins and rivets.',
    fair: 'a torn boot, or a bent aerial or wind vane.',
    poor: 'a spreader, tang or terminal out of position, or a fallen pin you cannot account for.',
    appliesTo: ['mastheadFitting'],
    articleId: 'failureModes',
  },
} satisfies ItemDefinitions;
