import {ALL_STAYS, type ItemDefinitions} from '../itemDefinition';

export const ALOFT_SAFETY_NOTE =
  'Never climb a rig you suspect is damaged, or with the boat ashore. Pick calm weather, check the halyards and chair, and brief your crew. Tie one halyard to the chair and a second to a harness: never trust a snap shackle. Tether your tools. If you are not going up and the mast is not down, skip this section.';

export const aloftItems = {
  masthead: {
    title: 'Masthead fitting',
    lookFor:
      'Cracked welds, oval holes and unsecured pins where the stays and halyard blocks hang.',
    howTo:
      'Go round every weld, using a mirror or a photo for the top. Touch each split pin, and shake the aerial and light brackets.',
    fair: 'light corrosion, or a loose aerial or light.',
    poor: 'a crack, an oval hole, a missing split pin or a fitting loose on the mast.',
    appliesTo: ['mastheadFitting'],
    articleId: 'goingAloft',
  },
  sheaves: {
    title: 'Sheaves and halyard blocks',
    lookFor:
      'Chipped rims, flat spots, worn axles and grooves sawn into the mast.',
    howTo:
      'Lift each idle halyard off its sheave, then spin and rock the sheave. Only look at the two that you are hanging from.',
    fair: 'a squeak, stiffness or slight wobble.',
    poor: 'a seized or broken sheave, an axle working out, or a gap that a halyard could jam in.',
    appliesTo: [],
    articleId: 'goingAloft',
  },
  upperTerminals: {
    title: 'Upper terminals',
    lookFor:
      'Cracks in the top swages, and T-terminals that are distorted or not seated in their slots.',
    howTo:
      'Wipe each terminal and go round it with a loupe, above all inside the bend of a T. Check that it points straight down its stay. On fibre, look inside the eye.',
    fair: 'a stain that rubs off, or light wear marks at the seat.',
    poor: 'any crack, a distorted or half-seated terminal, or a chafed eye.',
    appliesTo: ['swage'],
    articleId: 'swageInspection',
  },
  tangs: {
    title: 'Tangs and backing plates',
    lookFor:
      'Cracks and stretched holes in the plates that join the stays to the mast, and in the mast wall beside them.',
    howTo:
      'Look above each tang for a clean strip that shows it has crept down. Try its nut. Shine a torch into T-terminal slots: the backing plate can crack inside the mast.',
    fair: 'staining or light powder round a plate that is tight.',
    poor: 'a crack, a stretched hole, a loose bolt or a plate that has moved.',
    appliesTo: [],
    articleId: 'failureModes',
  },
  staysAloft: {
    title: 'Stays aloft',
    lookFor:
      'Broken strands just below the upper terminals, kinks in rod, and chafe from halyards and sails.',
    howTo:
      'Look all round each stay where it leaves its terminal. As you are lowered, run nylon down the wires and a hand down rod or fibre. Use binoculars on the lengths you cannot reach.',
    fair: 'rub marks, light staining or surface fuzz.',
    poor: 'one broken strand, a lump, a kink, cut fibres or a split PBO cover.',
    appliesTo: ALL_STAYS,
    articleId: 'stockingTest',
  },
  spreaderTips: {
    title: 'Spreader tips',
    lookFor:
      'Corrosion hidden under boots and tape, and a tip that is free to slide on its shroud.',
    howTo:
      'Take off each boot, since it traps water. Check the clamp or seizing and the groove that the shroud sits in. Refit the boot so that it drains.',
    fair: 'light powder, or a seizing that is worn but holding.',
    poor: 'a cracked or pitted tip, or one that slides or could let the shroud out.',
    appliesTo: [],
    articleId: 'failureModes',
  },
  spreaderRoots: {
    title: 'Spreader roots',
    lookFor:
      'Cracked brackets, loose rivets, oval holes and dents in the mast wall.',
    howTo:
      'Rock each spreader gently and watch its bracket. Some are made to swing, but the bracket must stay still. Look underneath and find the split pin on every pin.',
    fair: 'slight play at the pins, or light corrosion.',
    poor: 'a crack, a bracket that moves, a missing pin or a dented mast.',
    appliesTo: [],
    articleId: 'failureModes',
  },
} satisfies ItemDefinitions;
