import type {Article} from './article';

export const tensionGauge: Article = {
  id: 'tensionGauge',
  title: 'Using a tension gauge (Loos gauge) and checking rig tune',
  topic: 'inspecting',
  summary: 'Take readings that you can compare, and know what a change means.',
  sources: [
    'loosnaples.com',
    'Sailing World',
    'Sailors’ forum posts',
    'Common seamanship practice',
  ],
  body: `
A rig that is too slack snatches at its fittings with every wave. One that is too tight strains the hull. For inspection, though, the most useful thing about a reading is how it compares with the last one: a stay does not go slack without a reason.

## Where the target comes from

Ask the maker of the boat, the mast or the sails. The right tension depends on the design, so Stayward gives no target. It has no gauge table either. The one to trust is on your own gauge.

## Taking a reading

A spring gauge bends a short length of wire and shows how hard that was. Check that yours is made for the size and material of the stay: a gauge for wire gives wrong loads on rod or fibre.

1. Choose a calm day, with the sails down. Hulls change shape ashore, so compare afloat with afloat and ashore with ashore.
2. Put the backstay adjuster, runners, mainsheet and vang in the same state as last time.
3. Fit the gauge to bare, straight wire, clear of the terminal and at the same height each time.
4. Work it as its maker describes and read the scale square on.
5. Take it off and read again. If the two differ, find out why.
6. Record the number, then go to the same stay on the other side.

Two gauges of the same model rarely agree. Keep to one, and give it a name when you record a reading, so that Stayward compares like with like.

## The scale is not the load

The numbers on a spring gauge do not rise in step with tension. On one chart, a fall from 30 to 27 is a quarter of the load. A small change in the reading can be a large change in the rig.

Stayward flags a change of more than 10% from the previous reading. If you copy the points from your gauge’s label into the app, it also works out the load and flags a change in that. Watch the trend too: several small drops add up.

## What a change can mean

| Pattern | Look for |
|---|---|
| One stay, or one pair, is down | An unwound turnbuckle, a slipping terminal, broken strands, or a chainplate or tang that has moved. Check both sides. |
| All are down | A sinking mast step or deck, a different gauge, or the boat being ashore. |
| New wire is down | Bedding in. Retune, then see that it holds. |
| Dyneema is down | Cold weather, or [creep](syntheticRigging). |

> Find the cause before you tighten a slack stay. Taking up the turnbuckle hides the evidence and loads whatever is failing.

## Check it under sail

Sailing to windward in 15 to 20 knots of wind, the leeward shrouds should ease but not flop. Sight up the mast track on each tack: the mast should stay straight from side to side.

After any adjustment, lock every turnbuckle again and take fresh readings. Mark them as retuned, so that later changes are measured from there.
`,
};
