import type {Article} from './article';

export const rodRigging: Article = {
  id: 'rodRigging',
  title: 'Rod rigging and its cold heads',
  topic: 'materials',
  summary: 'Long-lived, but it cracks where only a mast-down service can see.',
  sources: [
    'theriggingco.com',
    'cmarinesurveyors.com',
    'Common seamanship practice',
  ],
  body: `
Rod rigging is a single solid bar in place of stranded wire. It stretches less, has less windage and usually lasts longer. The price is that it gives little warning. Wire often breaks a strand before it parts, but rod is whole until the moment it is not.

## Where it fails

Each end of a rod is pressed, cold, into a small knob called a **cold head**. The head sits in a seat inside the end fitting and carries the entire load. As the rig moves, the rod flexes just under the head, and that is where fatigue cracks start.

> The heads are hidden inside their fittings. They can only be checked with the mast down and the fittings taken apart. Rod that looks perfect from the deck tells you nothing about them.

Rod also works hard where it bends over a spreader tip, or ends in a cup there. A fitting that has seized makes things worse, because the rod then bends where the joint should have moved.

## What you can check

1. Wipe each rod clean as high as you can reach.
2. Sight along it against the sky. It should run dead straight between its supports.
3. Run a fingernail over any mark. A nick or a pit is a place for a crack to begin.
4. Use a loupe all round the rod where it leaves its fitting, and on the fitting itself.
5. Look for rust weeping out of the fitting.
6. Push the rod gently each way, and see that the joint follows it.
7. Record the tension with a gauge made for rod, and compare it with [earlier readings](tensionGauge).

| You find | Rate it |
|---|---|
| A stain that polishes off | **Fair.** Watch for its return. |
| A stiff end fitting | **Fair.** Have it serviced. |
| A nick, pits or a crack | **Poor.** Call a rigger before sailing. |
| A kink | **Poor.** Kinked rod is replaced, never straightened. |

Stayward lists a swage for every stay. On a rod rig, use that component for the rod’s end fittings, and rename it if you like.

## Service and life

Stayward gives rod a life of 15 years. Published advice runs from 15 to 20, provided that the heads are serviced in between. One rigger does that at 6 years, or at 40,000 to 60,000 miles. Your rod maker’s schedule comes first.

At a service the rigger opens each fitting, cleans the head and its seat, and tests for cracks, often with [dye penetrant](dyePenetrant). A rod can sometimes be cut back and given a new head, if the turnbuckle has enough travel to make up the length. Ask for a written list of what was tested and what was renewed.

The age warning in Stayward counts towards replacement, not towards this service. Note the date of the last one, and check it at each Annual Deep Inspection.

## Buying a boat with rod

Ask for the service invoices. Without them, assume that the heads have never been seen and that the rod is as old as the boat. When the mast is lifted, have the rods supported along their length: one careless bend in the yard can finish a sound stay.
`,
};
