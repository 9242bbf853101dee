import type {Article} from './article';

export const wireTypes: Article = {
  id: 'wireTypes',
  title: 'Wire types: 1x19, compacted strand (Dyform), 7x19 and galvanised',
  topic: 'materials',
  summary: 'Tell which wire you have, measure it and know when it is finished.',
  sources: [
    'boatbuilding.xyz',
    'neyachtrigging.com',
    'southerncross.no',
    'The briontoss.com forum',
    'Common seamanship practice',
  ],
  body: `
Wire is named by how it is laid up. In 1x19 there is one bundle of nineteen single wires, which sailors call strands. In 7x19 there are seven bundles, each of nineteen much finer ones. Fewer, thicker strands stretch less, and more, finer ones bend better.

## Which have you got?

| Type | How to know it |
|---|---|
| 1x19 stainless | Stiff and smooth, with round strands in one long spiral. The usual standing rigging. |
| Compacted strand | Like 1x19, but the strands are flattened to fit together. It stretches less for its size. |
| 7x7 and 7x19 | Looks like rope and bends easily. Found in halyards, runners and traditional rigs. |
| Galvanised | Dull grey, often spliced and served. It needs regular dressing and shows its age as rust. |

Stayward gives 1x19 wire a life of 12 years. For another construction, choose the material Other and enter the life that its maker advises. You cannot tell the grade of stainless steel by eye, so keep the invoice.

## Signs that a wire is finished

- **One broken strand.** Breaks are nearly always where the wire enters a terminal. Find them with the [stocking test](stockingTest).
- **A lump.** Inner strands may have broken and pushed the outer ones up.
- **A rust stripe that spirals** along the wire, following one strand.
- **A kink.** Wire that has worked while kinked or out of line is replaced, even if it has since pulled straight.
- **A birdcage,** where the strands have untwisted and opened. On a forestay, suspect a halyard wrap.

An even, tea-coloured film that wipes off is only surface staining. Clean it, rate it Fair, and see whether it comes back in the same place.

Shrouds are renewed in pairs, since the twin has done the same work.

## Measuring the diameter

1. Close the callipers and check that they read zero.
2. Choose clean, straight wire just above the lower terminal.
3. Close the jaws lightly across the full width, on the crowns of opposite strands.
4. Measure again a quarter turn round, and record the smaller figure.
5. Use the same spot and the same callipers next year.

Metric and inch sizes can be very close without being interchangeable: 5/16 in is 7.94 mm. Terminals must match the wire exactly, so let the rigger measure the old stay before making a new one.

Stayward shows a measurement beside the nominal size and the last result. It sets no reject limit, because that is for the wire’s maker to say. Wire can be badly fatigued and still measure full size.

## Looking after it

Rinse with fresh water, and clean with a cloth or a nylon pad. Never use steel wool, which leaves specks that rust. Tight plastic covers and tape hold salt water against the wire and hide it from you, so use covers that can slide. When a stay is off the boat, coil it loosely.
`,
};
