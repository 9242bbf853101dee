import type {Condition} from '../domain/condition';
import type {RigType} from '../domain/records/boat';
import type {ItemTarget} from '../domain/records/checklist';
import type {
  ComponentKind,
  ComponentRole,
  Material,
  Side,
} from '../domain/records/component';
import type {
  DefectLocation,
  InspectionMethod,
  ItemRating,
  RerateReason,
} from '../domain/records/inspection';
import type {TensionUnit} from '../domain/records/tension';
import {createMessages, type Message} from './createMessages';

export const rigTypeMessages = createMessages<RigType>('rigType', {
  sloop: 'Sloop',
  cutter: 'Cutter',
  fractional: 'Fractional',
  ketch: 'Ketch',
  yawl: 'Yawl',
  schooner: 'Schooner',
  gaff: 'Gaff',
  junk: 'Junk',
  cat: 'Cat',
  other: 'Other',
});

export const kindMessages = createMessages<ComponentKind>('kind', {
  capShroud: 'Cap shroud',
  intermediate: 'Intermediate',
  lower: 'Lower',
  forestay: 'Forestay',
  backstay: 'Backstay',
  innerForestay: 'Inner forestay',
  runner: 'Runner',
  swage: 'Swage',
  turnbuckle: 'Turnbuckle',
  toggle: 'Toggle',
  chainplate: 'Chainplate',
  other: 'Other',
});

export const roleMessages = createMessages<ComponentRole>('role', {
  capShroud: 'Cap shroud',
  forwardLower: 'Forward lower',
  aftLower: 'Aft lower',
  singleLower: 'Lower',
  intermediate: 'Intermediate',
  upperIntermediate: 'Upper intermediate',
  forestay: 'Forestay',
  innerForestay: 'Inner forestay',
  babyStay: 'Baby stay',
  backstay: 'Backstay',
  runner: 'Runner',
  triatic: 'Triatic',
  bobstay: 'Bobstay',
  customStay: 'Stay',
  stayFitting: 'Fitting',
  mastChainplate: 'Chainplate',
  mastheadFitting: 'Masthead fitting',
  mastStep: 'Mast step',
  mastPartners: 'Partners',
  customPart: 'Part',
});

export const sideMessages = createMessages<Side>('side', {
  port: 'Port',
  starboard: 'Starboard',
  center: 'Centreline',
});

export const materialMessages = createMessages<Material>('material', {
  wire1x19: '1x19 wire',
  rod: 'Rod',
  dyneema: 'Dyneema',
  pbo: 'PBO',
  stainlessHardware: 'Stainless hardware',
  other: 'Other',
});

export const ratingMessages = createMessages<ItemRating>('rating', {
  good: 'Good',
  fair: 'Fair',
  poor: 'Poor',
  pass: 'Pass',
  attention: 'Attention',
  fail: 'Fail',
  na: 'N/A',
  notChecked: 'Not checked',
});

export const conditionMessages = createMessages<Condition>('condition', {
  good: 'Good',
  fair: 'Fair',
  poor: 'Poor',
  unrated: 'Not rated',
});

export const locationMessages = createMessages<DefectLocation>('location', {
  upperEnd: 'Upper end',
  middle: 'Middle',
  lowerEnd: 'Lower end',
});

export const reasonMessages = createMessages<RerateReason>('reason', {
  repaired: 'Repaired',
  lookedAgain: 'Looked again',
  mistake: 'Entered by mistake',
});

export const methodMessages = createMessages<InspectionMethod>('method', {
  fromDeck: 'From deck',
  aloft: 'Aloft',
  mastDown: 'Mast down',
});

export const tensionUnitMessages = createMessages<TensionUnit>('tensionUnit', {
  gauge: 'Gauge units',
  kg: 'kg',
  lbf: 'lbf',
});

export const componentFieldMessages = createMessages('componentField', {
  label: 'Label',
  type: 'Type',
  material: 'Material',
  installDate: 'Install date',
  lifespan: 'Lifespan in years',
  diameter: 'Diameter',
  pinToPinLength: 'Pin-to-pin length',
  pinSize: 'Pin size',
});

export const targetMessages: Record<ItemTarget, Message> = {
  ...roleMessages,
  ...kindMessages,
  ...createMessages('target', {
    customStay: 'Stays you added',
    other: 'Parts you added',
  }),
};
