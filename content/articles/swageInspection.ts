import type {Article} from './article';

export const swageInspection: Article = {
  id: 'swageInspection',
  title: 'Swage inspection: finding cracked terminals and end fittings',
  topic: 'inspecting',
  summary: 'Clean, light, magnify: how to tell a crack from a scratch.',
  sources: [
    'Practical Sailor',
    'Good Old Boat',
    'SAIL',
    'southerncross.no',
    'The straightedge check is common practice; no published source was found',
  ],
  body: `
A swage is the smooth metal sleeve on the end of a wire, just above the turnbuckle. A machine has squeezed it so hard that it grips the strands. Once it cracks it starts to lose that grip, and the crack may be no wider than a hair.

Begin with the swages at deck level. They point upwards, so salt water runs down the wire and into them, and they usually fail before those aloft.

![Four swages: a sound one, one cracked lengthwise from the rim, one cracked across, and one that curves away from a straightedge.](swageFaults "The rim, where the wire goes in, is the first place to look.")

## What you need

A nylon scouring pad, fresh water, a rag, a torch, a steel rule and a loupe, which is a small, strong magnifier. Never use steel wool: it leaves specks that rust.

## Step by step

1. **Uncover it.** Slide up any plastic tube and take off tape.
2. **Look before you clean.** A thin, straight line of rust often lies on a crack. Photograph it.
3. **Clean it** until the metal is bright, then dry it. Rust and polish both hide cracks.
4. **Light it from the side,** so that a crack throws a shadow.
5. **Focus.** Hold the loupe close to your eye and move your head until the metal is sharp.
6. **Go round the rim,** then work down the sleeve in strips as far as the thread or eye. Include the side that faces the sea, with a mirror or a close photo if need be.
7. **Lay the rule along it,** and again a quarter turn round. Light under the rule means a curve or a bulge.
8. **Check the wire** just above the rim with the [stocking test](stockingTest).

## Crack or scratch?

A scratch is bright at the bottom and fades as you rub it. A crack stays dark, tends to wander, and may catch a fingernail. Many swages also have a pair of straight, even ridges on opposite sides, left by the machine. Compare with the next swage: tool marks look the same on all of them.

If you still cannot tell, use [dye penetrant](dyePenetrant) or ask a rigger, and treat it as a crack until you know.

| You find | Rate it |
|---|---|
| Stain that cleans off | **Fair.** Photograph it and see whether it returns. |
| Crack along the sleeve | **Poor.** Rust is swelling inside and splitting it. |
| Crack across the sleeve | **Poor.** This is fatigue, and is the worse kind. |
| Curve or bulge | **Poor.** Take it to a rigger. Never straighten it. |
| Bright band of wire at the rim | **Poor.** The wire may be pulling out. |

## If you find a crack

> Do not sail until the terminal has been replaced and all the others have been checked. Do not climb the mast.

Set up a halyard beside the stay to support the mast. Rate the swage Poor, photograph it and circle the crack. Tape, glue and hose clips restore none of its strength. The other swages are probably the same age and have had the same life, and shrouds are renewed in pairs, so read [replacement schedules](replacementSchedules) before ordering just one.

## Other terminals

Swageless terminals screw together round a cone. Check their bodies for cracks in the same way, and that they have not begun to unscrew. On a T-terminal aloft, look inside the bend and see that the head sits squarely in its slot.
`,
};
