import type {ItemDefinitions} from '../itemDefinition';

export const sparItems = {
  mastSupport: {
    title: 'Structure under the mast',
    lookFor:
      'Crushing, rot or rust in the post, beam or floors that carry the mast’s downward load.',
    howTo:
      'Lift the sole boards and follow the load down to the keel. Press on any wood at the foot of the post. Try the nearby doors: one that has begun to stick can mean the deck has dropped.',
    fair: 'damp or surface rust on structure that is still hard and straight.',
    poor: 'a sagging deck, a bowed post, soft wood or cracked floors.',
    appliesTo: [],
    articleId: 'rigAnatomy',
  },
  mastStep: {
    title: 'Mast step and heel',
    lookFor:
      'Trapped water, white powder and cracks where the bottom of the mast meets its step.',
    howTo:
      'Clear the drain hole with a cable tie. Brush the heel clean, look all round it with a mirror, and try the step’s bolts.',
    fair: 'a blocked drain, or light powder over smooth metal.',
    poor: 'a pitted, split or soft heel, a cracked step or loose bolts.',
    appliesTo: ['mastStep'],
    articleId: 'failureModes',
  },
  mastPartners: {
    title: 'Mast partners and wedges',
    lookFor:
      'Loose wedges, leaks and wear where the mast passes through the deck.',
    howTo:
      'Look up at the opening, push each wedge, then roll back the boot on deck. The mast should be held evenly all round. Choose N/A if it stands on deck.',
    fair: 'a leaking boot or one loose wedge.',
    poor: 'a mast that knocks in the opening, a groove worn in it, or a cracked collar.',
    appliesTo: ['mastPartners'],
    articleId: 'rigAnatomy',
  },
  mastStraightness: {
    title: 'Mast stands straight',
    lookFor:
      'A lean, a sideways bow or an S-shape. An even fore-and-aft curve may be intended.',
    howTo:
      'Put your cheek against the back of each mast and sight up the sail track. Then look up it from one side.',
    fair: 'a slight, smooth sideways curve that needs tuning out.',
    poor: 'a kink, a dent, an S-shape, or a bend that has appeared suddenly.',
    appliesTo: [],
    articleId: 'tensionGauge',
  },
  mastCorrosion: {
    title: 'Mast corrosion and cracks',
    lookFor:
      'Bubbled paint, white powder or pits round fittings, and cracks at the corners of halyard slots. On wood, dark patches and open seams.',
    howTo:
      'Go round every fitting and opening that you can reach. Brush away any powder to see the surface under it.',
    fair: 'bubbles, light powder or broken varnish over a sound surface.',
    poor: 'a crack, deep pits, soft wood or an open glue line.',
    appliesTo: [],
    articleId: 'failureModes',
  },
  freestandingMast: {
    title: 'Freestanding mast at deck level',
    lookFor:
      'Cracks or wrinkles running round an unstayed mast near the deck, where it bends hardest.',
    howTo:
      'Light the surface from the side while a helper rocks the mast with a halyard. Tap round it and listen for a dull patch. Choose N/A if every mast has stays.',
    fair: 'chafe or crazing in the paint or varnish only.',
    poor: 'a crack across the mast, a wrinkle or a dull patch.',
    appliesTo: [],
    articleId: 'rigAnatomy',
  },
  mastFasteners: {
    title: 'Mast fasteners and sail track',
    lookFor:
      'Missing rivets, black rings round fasteners that move, and steps in the track.',
    howTo:
      'Pull on each cleat, winch pad and pole fitting. Run a slide up the track on a halyard, with a line to bring it back, and feel for snags.',
    fair: 'one loose fastener on a lightly loaded fitting, or a sticky track.',
    poor: 'missing rivets, a fitting that rocks, or track lifting off the mast.',
    appliesTo: [],
    articleId: 'failureModes',
  },
  gooseneck: {
    title: 'Gooseneck',
    lookFor:
      'Cracks, loose rivets and an unsecured pin in the joint between boom and mast.',
    howTo:
      'Lift and shake the front of the boom, then swing it to each side. The bracket should stay still on the mast. Find the nut or split pin on each pivot.',
    fair: 'play from worn washers or bushes.',
    poor: 'a crack, a bracket that moves, or a pivot with nothing to hold it in.',
    appliesTo: [],
    articleId: 'failureModes',
  },
  vangFittings: {
    title: 'Vang (kicker) fittings',
    lookFor:
      'Stretched holes, cracked lugs and lifting rivets at both ends of the vang.',
    howTo:
      'Hold the boom up with the topping lift, haul the vang tight, and watch each bracket as the load comes on and off.',
    fair: 'a worn pin, a tired line or slight play.',
    poor: 'a cracked lug, or a bracket pulling away from mast or boom.',
    appliesTo: [],
    articleId: 'failureModes',
  },
  boom: {
    title: 'Boom, gaff or yard',
    lookFor:
      'Bends, dents and cracks, above all where the vang, sheet or halyard is attached.',
    howTo:
      'Sight along each spar from its end. Look underneath at every attachment, and try to twist the end fittings.',
    fair: 'light corrosion, chafe or a worn sheet eye.',
    poor: 'a crease, a crack, soft wood or a loose end fitting.',
    appliesTo: [],
    articleId: 'failureModes',
  },
  spreaderAngle: {
    title: 'Spreader angle',
    lookFor:
      'Each spreader tilted slightly up, so that it makes the same angle with the shroud above and below its tip.',
    howTo:
      'Stand well ahead or astern of the boat, on its centreline, and compare the two sides. A photo makes the angles easier to judge.',
    fair: 'both tilt up, but not quite alike.',
    poor: 'a spreader that droops, or has slipped down to level.',
    appliesTo: [],
    articleId: 'failureModes',
  },
} satisfies ItemDefinitions;
