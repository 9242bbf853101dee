import type {Article} from './article';

export const chainplateFailures: Article = {
  id: 'chainplateFailures',
  title: 'Chainplate failures: deck leaks and crevice corrosion',
  topic: 'inspecting',
  summary: 'Why they crack where you cannot see, and when to draw one out.',
  sources: [
    'BoatUS',
    'dbmarinesurveyor.blogspot.com',
    'cmarinesurveyors.com',
    'Common seamanship practice',
  ],
  body: `
Chainplates carry the whole pull of the rig into the hull. They are often left in place when the wire is renewed, so a boat sold with “new rigging” may still hang it on the plates she was built with. That is why Stayward asks for their date separately.

## The part you cannot see

Many chainplates pass through a slot in the deck and are bolted to a bulkhead or knee below. The plate moves a little under load, the sealant lets go, and salt water settles in the slot.

![A chainplate passing through the deck and bolted to a bulkhead. Water enters at the sealant, the plate cracks within the thickness of the deck, and a rust streak shows below.](chainplateSection "The plate can shine above and below the deck and be cracked between.")

Stainless steel that is damp and starved of oxygen corrodes. This is crevice corrosion. Its pits turn into cracks, usually within the thickness of the deck, where they show from neither side. It need not take a lifetime: one plate in Florida had cracked at 10 years.

> A leak alone is reason to draw the plate out and look at it. Fresh sealant on top only shuts the water in.

## What to check in place

1. Go below after rain, or after hosing the deck. Press a dry tissue round the top of each plate.
2. Look for rust streaks, salt trails and stained or lifting veneer.
3. Light the plate from the side and look for cracks at the bolt holes. A clean strip beside it means that it has moved.
4. Tap the bulkhead with a screwdriver handle. A dull note suggests wet wood.
5. On deck, look round the pin hole and along any weld or bend.
6. Lay a straightedge on the deck beside the plate to see whether the deck is lifting.
7. Stand back. The plate must line up with its stay, or it is bent with every load.

Remember the forestay and backstay fittings. They are chainplates too.

| You find | Rate it |
|---|---|
| Split sealant or clean damp | **Fair.** Plan to draw the plate. |
| Rust from inside the deck | **Poor.** Draw it before you sail. |
| Pits, a crack or an oval hole | **Poor.** Replace it. |
| Soft wood or a raised deck | **Poor.** The structure needs repair as well. |

## Drawing a plate

This is easiest with the mast down. With it standing, do one plate at a time in calm weather, and ask a rigger first if you are unsure what will hold the mast.

1. Set up a halyard hard to a strong point beside the stay.
2. Mark the turnbuckle’s setting, slacken it and unpin the stay.
3. Lift the cover plate, cut away the sealant, take out the bolts and withdraw the plate.
4. Clean it bright. Go over the band that lay in the deck with a loupe, then with [dye penetrant](dyePenetrant). Inspect the bolts too.
5. Probe the edges of the slot. Wet core must be dried or cut out, and sealed.
6. Refit on fresh sealant, retune, and lock the turnbuckle.

Replace a cracked plate rather than welding it, and if one is bad, draw the rest. Plates that are glassed into the hull cannot be judged by looking: ask a surveyor.
`,
};
