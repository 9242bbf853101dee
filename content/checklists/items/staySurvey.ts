import type {ItemDefinitions} from '../itemDefinition';

/** One item per kind of stay, as insurers' forms list them. */
export const staySurveyItems = {
  forestay: {
    title: 'Forestay',
    lookFor: 'Broken or untwisted strands at both ends, and wear from hanks.',
    howTo:
      'Examine all that you can see, with nylon on wire and binoculars above your reach. If a furler hides the stay, say so in the note.',
    fair: 'light staining, or polish from hanks.',
    poor: 'a broken strand, a birdcage, a kink or cut fibres.',
    appliesTo: ['forestay'],
    articleId: 'wireTypes',
  },
  innerStays: {
    title: 'Inner forestay and baby stay',
    lookFor:
      'Chafe from sheets and the spinnaker pole, and kinks where a removable stay is stowed.',
    howTo:
      'Set the stay up and sight along it. Run nylon over wire at sheet height and at the terminal, and check that any release lever locks.',
    fair: 'rub marks or a stiff lever.',
    poor: 'a broken strand, a kink, cut fibres or a lever that will not lock.',
    appliesTo: ['innerForestay'],
    articleId: 'rigAnatomy',
  },
  backstays: {
    title: 'Backstays',
    lookFor:
      'Damage beside insulators and bridle plates, and where battens or the boom strike.',
    howTo:
      'Treat each insulator and bridle joint as another pair of terminals. Run nylon up to those you can reach, and use binoculars on the rest.',
    fair: 'batten marks, light staining or a weathered insulator.',
    poor: 'a broken strand, a kink, cut fibres, or a cracked insulator or bridle plate.',
    appliesTo: ['backstay'],
    articleId: 'stockingTest',
  },
  capShrouds: {
    title: 'Cap shrouds (V1)',
    lookFor:
      'Broken strands or kinks at both terminals and where the shroud bends over each spreader tip.',
    howTo:
      'Run nylon down wire to the lower terminal, or a hand down rod or fibre. Follow each shroud over its spreaders with binoculars.',
    fair: 'light staining, or polish from the headsail sheets.',
    poor: 'a broken strand, a spiral rust stripe, a kink, cut fibres or a split PBO cover.',
    appliesTo: ['capShroud'],
    articleId: 'stockingTest',
  },
  intermediateShrouds: {
    title: 'Intermediate shrouds (D2, D3)',
    lookFor:
      'Stranding, slackness or a poor lead on the diagonals above the first spreader.',
    howTo:
      'Examine both ends of each one from aloft or through binoculars, and note which you did. Choose N/A on a single-spreader rig.',
    fair: 'light staining, or one side slacker than the other.',
    poor: 'a broken strand, a kink, cut fibres or a shroud hanging loose.',
    appliesTo: ['intermediate'],
    articleId: 'rigAnatomy',
  },
  lowerShrouds: {
    title: 'Lower shrouds (D1)',
    lookFor:
      'Broken strands at the terminals, and wear where the boom rests on the aft lowers.',
    howTo:
      'Run nylon both ways along wire, or a hand along rod or fibre. Swing the boom out to find where it touches. Use binoculars on the top ends.',
    fair: 'light staining or a polished patch.',
    poor: 'a broken or flattened strand, a lump, a kink or cut fibres.',
    appliesTo: ['lower'],
    articleId: 'stockingTest',
  },
  runners: {
    title: 'Runners',
    lookFor:
      'Chafe from the mainsail and spreaders, and worn blocks and tails on the running backstays.',
    howTo:
      'Set each one up hard and check that it holds. Release it, then go over the eye, blocks and tail by hand. Choose N/A if there are none.',
    fair: 'surface fuzz or a stiff block.',
    poor: 'a broken strand, cut fibres, a slipping splice or a cracked block.',
    appliesTo: ['runner'],
    articleId: 'rigAnatomy',
  },
  otherStays: {
    title: 'Triatic and other stays',
    lookFor:
      'Stranding, chafe or unusual sag in a stay between mastheads, and in any stay you added to the list.',
    howTo:
      'Follow each from end to end, by hand where you can and with binoculars elsewhere. Choose N/A if there are none.',
    fair: 'light staining, or more sag than before.',
    poor: 'a broken strand, a kink, cut fibres or an end out of line.',
    appliesTo: ['triatic', 'customStay'],
    articleId: 'rigAnatomy',
  },
} satisfies ItemDefinitions;
