import {ALL_STAYS, type ItemDefinitions} from '../itemDefinition';

export const stayItems = {
  stockingTest: {
    title: 'Nylon stocking test',
    lookFor:
      'A snag that gives away a broken outer strand, most likely where the wire enters a terminal.',
    howTo:
      'Wear gloves. Wrap nylon round each wire and slide it up as far as you can reach, then down to the terminal. Put a loupe on anything that catches. A clean pass says nothing of the inner strands.',
    fair: 'a rough spot or stain, with every strand whole.',
    poor: 'one broken strand, a lump, or a rust stripe that spirals along the wire.',
    appliesTo: ALL_STAYS,
    materials: ['wire1x19'],
    articleId: 'stockingTest',
  },
  rodStays: {
    title: 'Rod rigging',
    lookFor: 'Kinks, nicks, pits, and rust where a rod enters its fitting.',
    howTo:
      'Polish the rod with a cloth and sight along it. Use a loupe where it leaves the fitting. The heads inside can only be checked with the mast down. Choose N/A if you have no rod.',
    fair: 'a stain that polishes off, or a stiff end fitting.',
    poor: 'a kink, a crack, pits, or a nick that catches a fingernail.',
    appliesTo: ALL_STAYS,
    materials: ['rod'],
    articleId: 'rodRigging',
  },
  dyneemaStays: {
    title: 'Dyneema stays and lashings',
    lookFor:
      'Chafe, glazed patches, splices drawing out, crushed thimbles and lashings with no travel left.',
    howTo:
      'Slide chafe covers aside and run each stay through your hand, above all where sheets cross it. Compare the length of each lashing with your last photo. Choose N/A if you have no Dyneema.',
    fair: 'light fuzz, a worn cover, or adjustment nearly used up.',
    poor: 'cut strands, a thin or melted patch, or a splice that has slipped.',
    appliesTo: ALL_STAYS,
    materials: ['dyneema'],
    articleId: 'syntheticRigging',
  },
  pboStays: {
    title: 'PBO covers and seals',
    lookFor:
      'Any way for light or water to reach the fibre, which both of them destroy.',
    howTo:
      'Feel along each cover and look all round the seal at the terminal. Do not open or patch it: only the maker can judge the fibre. Choose N/A if you have no PBO.',
    fair: 'a scuff that has not gone through the cover.',
    poor: 'a cut, a lifted seal or any fibre showing.',
    appliesTo: ALL_STAYS,
    materials: ['pbo'],
    articleId: 'syntheticRigging',
  },
  tensionByHand: {
    title: 'Shroud tension by hand',
    lookFor:
      'A shroud that is softer than its twin, or than it was last season.',
    howTo:
      'With sails down, push each shroud at shoulder height, port then starboard. Find out why one has gone slack before you tighten it: something may have moved or be failing.',
    fair: 'an uneven pair, with no damage to be found.',
    poor: 'a shroud hanging loose, or one that slackens again after tuning.',
    appliesTo: ['capShroud', 'intermediate', 'lower'],
    articleId: 'tensionGauge',
  },
  tensionReadings: {
    title: 'Tension readings',
    lookFor:
      'Readings that have moved since last time, differ from side to side, or miss the maker’s target.',
    howTo:
      'Drop the sails and ease the backstay adjuster to its usual mark. Use the same gauge at the same height as before. If the gauge does not fit a stay, leave it blank and push the stay by hand.',
    fair: 'a reading off target or changed by more than 10%, with no damage to be found.',
    poor: 'a stay hanging loose, or one that keeps dropping after tuning.',
    appliesTo: ALL_STAYS,
    measurement: 'tension',
    articleId: 'tensionGauge',
  },
  wireDiameter: {
    title: 'Wire diameter',
    lookFor:
      'A stay that is thinner than its nominal size or last measurement, or swollen in one place.',
    howTo:
      'Zero the callipers. Close them lightly on clean wire or rod just above the lower terminal, then again a quarter turn round. Record the smaller figure, and measure at the same spot every year.',
    fair: 'a change that is still there when you measure again. Ask a rigger.',
    poor: 'a neck or lump you can see or feel, or a size outside the maker’s limit.',
    appliesTo: ALL_STAYS,
    measurement: 'diameter',
    articleId: 'wireTypes',
  },
  serviceRecords: {
    title: 'Ages and service records',
    lookFor:
      'Rigging near the end of its life, and hidden parts overdue for service: rod heads, the stay inside a furler, buried chainplates.',
    howTo:
      'Compare the dates on the Rig tab with your invoices, the makers’ intervals and your policy. If you cannot date a part, assume it is as old as it could be.',
    fair: 'an unknown age, or work that falls due before the next annual inspection.',
    poor: 'a part beyond its maker’s interval or your insurer’s age limit.',
    appliesTo: [],
    articleId: 'replacementSchedules',
  },
} satisfies ItemDefinitions;
