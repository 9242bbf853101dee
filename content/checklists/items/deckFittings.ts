import type {ItemDefinitions} from '../itemDefinition';

export const deckFittingItems = {
  toggles: {
    title: 'Toggles and alignment',
    lookFor:
      'Cracks or spread jaws in the hinged link under each turnbuckle, and a stay that bends at its fitting.',
    howTo:
      'Look round the pin holes and the inside of the bend. Push the stay fore and aft, then sideways: the joint should follow both ways, above all on the forestay.',
    fair: 'a stiff joint, or bright wear on one side.',
    poor: 'a crack, an oval hole, spread jaws, or a stay with no toggle that is forced out of line.',
    appliesTo: ['toggle'],
    articleId: 'failureModes',
  },
  splitPins: {
    title: 'Split pins and rings',
    lookFor:
      'A split pin (cotter pin) or ring through the end of every thick clevis pin in the toggles.',
    howTo:
      'Walk round the boat and touch each one. Lift any tape that hides it. The legs should be spread, and a ring fully closed.',
    fair: 'a rusty or barely opened split pin, or a distorted ring.',
    poor: 'one missing or broken, or a clevis pin sliding out.',
    appliesTo: ['toggle'],
    articleId: 'failureModes',
  },
  clevisPins: {
    title: 'Clevis pins and their holes',
    lookFor:
      'Grooved or bent pins in the toggles, stretched holes, and pins too thin for their holes.',
    howTo:
      'Mark the turnbuckle’s setting, slacken it and draw the pin. Roll the pin on something flat and check that the hole is round. Refit with a new split pin, back to the mark.',
    fair: 'a polished band that you cannot feel with a fingernail.',
    poor: 'a groove, a bend, pits, an oval hole or an undersized pin.',
    appliesTo: ['toggle'],
    safetyNote:
      'Release one stay at a time, in calm weather, with nobody aloft. First set up a halyard hard in its place.',
    articleId: 'failureModes',
  },
  turnbuckleLocking: {
    title: 'Turnbuckles locked',
    lookFor:
      'A pin or ring through both threaded ends of each turnbuckle (bottlescrew), and a straight, uncracked body.',
    howTo:
      'Lift the cover and try to turn the body by hand. A band of clean, bright thread means that it has been unwinding.',
    fair: 'a worn locking pin, or tight lock nuts with no pin. Lock nuts alone have lost rigs.',
    poor: 'a body that is free to turn, has unwound, or is bent or cracked.',
    appliesTo: ['turnbuckle'],
    articleId: 'failureModes',
  },
  turnbuckleThreads: {
    title: 'Turnbuckle bodies and threads',
    lookFor:
      'Cracks at the ends of the body and in the roots of the threads, bent studs and seized threads.',
    howTo:
      'Mark the setting with tape. Unlock, clean and ease the turnbuckle while a second spanner holds the stay still. Look, lubricate, return to the mark and lock it again.',
    fair: 'dry or stiff threads, or flaking chrome.',
    poor: 'a crack, a bent stud, or threads that are torn or seized.',
    appliesTo: ['turnbuckle'],
    articleId: 'failureModes',
  },
  swageMagnification: {
    title: 'Lower swages under magnification',
    lookFor:
      'Fine dark lines along or across the sleeve that is pressed onto the end of the wire.',
    howTo:
      'Clean off rust with a nylon pad, never steel wool. Go all round each terminal with a loupe, lit from the side, starting at the rim. A scratch is bright; a crack stays dark. Treat swageless and rod terminals alike.',
    fair: 'rust at the rim that cleans off and leaves no line.',
    poor: 'any crack. Do not sail until it is replaced and the others are checked.',
    appliesTo: ['swage'],
    articleId: 'swageInspection',
  },
  swageStraightness: {
    title: 'Swage straightness and grip',
    lookFor:
      'A sleeve curved like a banana, a bulge, or a band of clean wire where it has slipped.',
    howTo:
      'Hold a steel rule along each sleeve and look for light under it. Repeat a quarter turn round. Never try to straighten one.',
    fair: 'a straight sleeve, with the wire leaving it slightly off line.',
    poor: 'a curve, a bulge or slipped wire. Take it to a rigger.',
    appliesTo: ['swage'],
    articleId: 'swageInspection',
  },
  terminalDyeTest: {
    title: 'Dye penetrant test of terminals',
    lookFor:
      'Dye bleeding out of cracks too fine for the loupe, on each lower metal terminal.',
    howTo:
      'Clean and dry the metal. Keep it wet with penetrant for 20 minutes, then wipe with solvent on a cloth. Spray a thin coat of developer and read it in bright light after the kit’s stated time.',
    fair: 'a few separate dots, which are pores.',
    poor: 'any line, along or across the terminal.',
    appliesTo: ['swage'],
    safetyNote:
      'Wear gloves and eye protection, away from any flame. Keep dye and solvent off fibre rigging.',
    articleId: 'dyePenetrant',
  },
  backstayAdjuster: {
    title: 'Backstay adjuster',
    lookFor:
      'Oil on a hydraulic ram, worn threads on a screw, or chafed line and cracked blocks in a tackle.',
    howTo:
      'Work it through its normal range. Leave it loaded, mark its position, and look again before you leave the deck. Choose N/A if there is none.',
    fair: 'stiff action, a film of oil or a furry line.',
    poor: 'it slips or loses pressure, or a part is cracked or bent.',
    appliesTo: [],
    articleId: 'tensionGauge',
  },
} satisfies ItemDefinitions;
