import type {Article} from './article';

export const failureModes: Article = {
  id: 'failureModes',
  title: 'Failure modes: how rigs, spreaders and masts break',
  topic: 'basics',
  summary:
    'Fatigue, corrosion, overload and lost pins, and the signs that each one leaves.',
  sources: [
    'Practical Sailor',
    'Practical Boat Owner',
    'Boating NZ',
    'Ocean Navigator',
    'SAIL',
    'northernrigging.com',
    'Common seamanship practice',
  ],
  body: `
A dismasting usually starts with one small part that has been getting weaker for a long time. If you know the few ways in which that happens, you know where to look.

## Fatigue

Every wave and gust loads the rig and lets it go. Metal that is also bent a little each time starts a tiny crack, which grows until what is left cannot carry an ordinary load. The part keeps its shape and shine to the end.

Fatigue gathers where something flexible meets something stiff: where wire enters a terminal, at the root of a thread, inside the bend of a T-terminal, beside a hole or a weld. Slack rigging and bad alignment speed it up. That is why deck terminals need toggles, and why a forestay must be free to swing sideways as well as fore and aft.

## Corrosion

Stainless steel needs oxygen to keep its protective skin. Keep it damp and airless and it corrodes: inside a swage, under tape, or within the deck. A rust stain that keeps coming back is pointing at something you cannot see.

Aluminium corrodes where stainless fittings touch it. Look for bubbled paint, heavy white powder and pits, and for missing rivets.

## Overload and wear

A knockdown or a crash gybe leaves things bent or stretched. An oval hole means overload, or a pin too thin for it. A stay that is suddenly slack means that something has moved, so find it before you tighten anything. Black stains on deck come from something above that is wearing away.

## Parts that come undone

Nothing has to break for a mast to fall. A sheet can pluck out a split ring, and an unlocked turnbuckle unwinds as the leeward rigging shakes. Lock nuts alone have lost rigs, so use pins or rings.

## Spreaders that slip

A spreader is a strut, strong only when pushed straight along its length. It must divide the angle of its shroud equally, which means tilting slightly up. One that has slipped to level, or droops, is pushed further down as the load rises. Its tip must be fixed to the shroud.

![Two spreaders. One tilts up and makes equal angles with the shroud. The other droops, and the shroud pushes its tip further down.](spreaderAngle "Equal angles keep the load along the spreader.")

## Halyard wrap

If a halyard catches round the top of a furler, turning the drum can untwist the forestay inside the foil, where you cannot see it. When furling is stiff, look up before you reach for a winch.

## What the signs mean

| You see | Suspect |
|---|---|
| A broken strand | Fatigue. The wire is finished. |
| A crack along a swage | Rust swelling inside it. |
| A crack across a swage | Fatigue, which is worse. |
| A leak at a chainplate | Corrosion inside the deck. |
| A pin lying on deck | A joint aloft that is coming apart. |

## If something lets go under sail

1. Take the load off it. Tack if a windward shroud fails, run off if it is the forestay, and head up if it is the backstay.
2. Keep the crew clear of where the mast would fall.
3. Take spare halyards to a strong point on that side and winch them tight.
4. Reduce sail, and check for lines in the water before you start the engine.

In harbour, run the Post-Storm Damage Check, and read [swage inspection](swageInspection) before you trust the stays that are left.
`,
};
