import type {Article} from './article';

export const stockingTest: Article = {
  id: 'stockingTest',
  title: 'The nylon stocking test: finding broken strands (meat hooks)',
  topic: 'inspecting',
  summary: 'An old pair of tights finds breaks that the eye slides past.',
  sources: [
    'The test is common practice; no published source was found',
    'Signs of wire failure: boatbuilding.xyz, neyachtrigging.com, southerncross.no and the briontoss.com forum',
  ],
  body: `
When a strand of rigging wire breaks, its ends often lie almost flat and are very hard to see. Fine nylon catches on them. So does skin, which is why sailors call them meat hooks and why you should never run a bare hand along a wire.

## What you need

An old stocking or a piece of tights, leather gloves, a loupe, and some tape to mark what you find. Pale nylon is easier to see on dull wire, and dark nylon on bright wire.

## Step by step

1. Rinse the wire and let it dry. Salt crystals and old tape glue snag too.
2. Slide any shroud cover or roller out of the way. If it will not move, note that the wire under it was not seen.
3. With gloves on, wrap the nylon right round the wire and hold it lightly.
4. Slide it slowly up as far as you can reach.
5. Slide it back down, **all the way to the terminal**. A broken end points one way, and may only catch from the other.
6. Work the nylon round the wire where it enters the terminal. Nearly all breaks are here.
7. Stop at any snag or tuft of nylon. Mark the place and look at it with the loupe.
8. Move to an undamaged part of the nylon before the next wire.

Take the stays in the same order each time, so that none is missed. The top ends need the same test, either [from a bosun’s chair](goingAloft) or with the mast down.

## What you found

| Under the loupe | Rate it |
|---|---|
| Dirt or glue | **Good,** if it cleans off and the nylon then runs freely. |
| A scuff, with every strand whole | **Fair.** Find what is rubbing there and stop it. |
| One broken strand | **Poor.** Replace the wire. |
| A lump | **Poor.** Strands may have broken inside. |
| A rust stripe that spirals | **Poor.** It is following a failing strand. |

## Why one strand matters

It is tempting to count the strands that are left. But they have all been loaded and flexed just as often as the one that broke, and now they carry its share as well. A single broken strand condemns the wire.

> Do not snip off the end, tape it over and go sailing. Support the mast with a halyard and have the stay replaced, together with its twin on the other side.

## What the test cannot tell you

A clean pass shows only that no outer strand is sticking up on the length you covered. It says nothing about the inner strands, the wire inside a swage, or a forestay inside a furler. Use it alongside [swage inspection](swageInspection) and the age of the rig.

The test is for wire. [Rod](rodRigging) has no strands, and [fibre rigging](syntheticRigging) is checked by hand and eye.
`,
};
