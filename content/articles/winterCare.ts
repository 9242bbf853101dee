import type {Article} from './article';

export const winterCare: Article = {
  id: 'winterCare',
  title: 'Winter care: laying up, haul-out and unstepping the mast',
  topic: 'ownership',
  summary: 'What to do in autumn, mast up or mast down, and again in spring.',
  sources: [
    'Pantaenius',
    'dansksejlunion.dk',
    'Sailors’ forum posts',
    'Common seamanship practice',
  ],
  body: `
Inspect in autumn rather than spring. A cracked terminal found at lay-up leaves the whole winter for the repair. Found at launching, it costs the start of the season.

## Before the boat comes out

1. Take [tension readings](tensionGauge) afloat, while the rig is still tuned.
2. Mark each turnbuckle’s setting with tape, and photograph it.
3. Take off the sails, including the furled headsail. A winter gale can open it.
4. Wash the salt out of the wire, terminals and furler bearings, and let them dry before the frost. Water freezes inside swages.
5. Take off tape and spreader boots, which trap damp.

## Up or down?

Unstep the mast about every second year. It is the easiest way to see everything closely, and the only way to see rod heads. Your yard or your policy may decide the matter for you.

| Choice | What it means |
|---|---|
| Mast down | Every fitting is within reach, and the rig rests. It needs a crane, and careless handling can kink a stay or a foil. |
| Mast up | Less work, but the wind loads the rig and the cradle all winter, and the top goes unseen. |

> Never climb the mast with the boat ashore.

## With the mast down

- Label each stay with its side and name before it comes off.
- Support the mast on enough padded trestles to keep it straight, and let it drain.
- Support a furler foil along its whole length.
- Coil wire loosely and store it dry. Do not leave stainless steel lying against aluminium.
- Keep fibre stays dry and out of the light.
- Avoid wrapping the mast tightly in plastic, which holds moisture in.
- Cover the mast hole, and take the chance to draw a [chainplate](chainplateFailures).

Run the Annual Deep Inspection now. The items aloft can all be done at waist height.

## With the mast up

- Ease the rig a little, but never so far that the mast pumps in the wind. Lock the turnbuckles again.
- Expect Dyneema to slacken by itself in the cold, and check it when the temperature drops.
- Tie halyards away from the mast, or replace them with light lines.
- Do not lash a cover to the shrouds, or let it chafe them.
- Clear the drain at the heel of the mast.
- Visit after each gale.

## In spring

1. Go over the lower [swages](swageInspection) with a loupe for cracks opened by frost.
2. Clean and lubricate the turnbuckle threads.
3. Before the mast is lifted, check every pin aloft, and fit new split pins wherever one was disturbed.
4. As it goes in, see that each T-terminal is seated and each shroud is fixed in its spreader tip.
5. Let the hull settle afloat, then tune to your marks and compare readings with the autumn’s.
6. Lock every turnbuckle, and run the Pre-Sail Quick Check before you leave the berth.
`,
};
