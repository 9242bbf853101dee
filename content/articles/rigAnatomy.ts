import type {Article} from './article';

export const rigAnatomy: Article = {
  id: 'rigAnatomy',
  title: 'Rig anatomy and labels: shrouds, stays, turnbuckles (bottlescrews)',
  topic: 'basics',
  summary: 'What each part is called, what it does, and how to read V1 or D1F.',
  sources: [
    'Common seamanship practice',
    'Boating NZ',
    'Ocean Navigator',
    'Practical Sailor',
  ],
  body: `
Standing rigging is everything that stays put and holds the mast up. Running rigging is the rope that moves: halyards, sheets and control lines. The pieces that hold the mast sideways are **shrouds**, and those that hold it fore and aft are **stays**. Stayward says “stay” when it means either.

![A two-spreader mast seen from astern. V1 runs from the deck over both spreader tips to the masthead. D1 runs from the deck to the root of spreader 1. D2 runs from the tip of spreader 1 to the root of spreader 2.](labeledRig "A two-spreader rig from astern. The forward and aft lowers lie one behind the other.")

## Reading the labels

V stands for vertical and D for diagonal. Spreaders, the struts that push the shrouds out from the mast, are counted from the deck up.

| Label | Where it runs |
|---|---|
| V1 | The cap shroud, or upper. From the deck, over every spreader tip, to the masthead. |
| D1F | The forward lower. From ahead of the mast to the root of the first spreader. |
| D1A | The aft lower. From behind the mast to the same place. |
| D2 | From the tip of the first spreader to the root of the second. |
| D3 | From the tip of the second spreader to the root of the third. |

Here V1 means the whole cap shroud. Some riggers use it for the lowest span only, so say “cap shroud” when you order one. Port is on your left as you face the bow.

## One stay, from the bottom up

Each stay is a chain of parts, and the mast depends on the weakest.

1. The **chainplate** is a metal strap bolted to the hull or a bulkhead. See [chainplate failures](chainplateFailures).
2. The **toggle** is a hinged link that lets the stay swing both ways without bending.
3. A thick **clevis pin** carries the load at each joint. A thin **split pin** (cotter pin) or a ring keeps it in.
4. The **turnbuckle** (bottlescrew or rigging screw) sets the tension. Pins or rings stop it unwinding.
5. The **swage** is a sleeve pressed onto the end of the wire. See [swage inspection](swageInspection). If yours has another kind of terminal, rename the component.
6. The stay itself is [wire](wireTypes), [rod](rodRigging) or [fibre](syntheticRigging).
7. At the top, a second terminal is pinned to a plate called a **tang**, or hooks into a slot in the mast as a **T-terminal**.

## Fore and aft

The **forestay** (headstay) runs to the bow and the **backstay** to the stern. A cutter carries an **inner forestay** inside the forestay. On a fractional rig the forestay and cap shrouds end below the masthead, and **runners** lead from that height to each quarter. A **bobstay** holds a bowsprit down against the forestay’s pull. A **triatic** joins two mastheads.

## More masts, or no stays

A ketch has a mizzen mast behind, and shorter than, its main. A yawl’s mizzen is smaller still and stands far aft. On a schooner the shorter mast is the forward one.

Many junk and cat rigs have no stays. The whole load goes into the **step**, where the heel of the mast sits, and the **partners**, where it passes through the deck. Give those the attention that other owners give their chainplates.
`,
};
