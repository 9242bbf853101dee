import type {Article} from './article';

export const goingAloft: Article = {
  id: 'goingAloft',
  title: 'Going aloft: climbing the mast in a bosun’s chair',
  topic: 'inspecting',
  summary: 'Two halyards, tied on, and when to stay on deck.',
  sources: [
    'US Power Squadrons',
    'The Report, a marine surveyors’ journal',
    'Common seamanship practice',
  ],
  body: `
Half of the rig’s terminals are over your head, and binoculars will not show a hairline crack. Someone has to go up, or the mast has to come down. A fall can kill, and an article is no substitute for being shown. If you have not done it before, go with someone who has, or hire a rigger.

> Never climb a rig that you suspect is damaged. Never climb with the boat ashore.

Skipping the items aloft is an honest answer. The report lists them as not checked.

## Before you leave the deck

1. Finish the inspection below and on deck. A Poor on anything that holds the mast up ends the plan.
2. Pick calm weather and a berth away from wash. A small roll on deck is a big swing at the masthead.
3. Choose two halyards that run over sheaves in the mast, and check their whole length for chafe.
4. Check the stitching, webbing and rings of the chair and the harness.
5. **Tie** one halyard to the chair and the other to the harness. Never hang from a snap shackle. Have someone else check both knots.
6. Tether every tool, and your phone.
7. Brief the crew. Agree the words for up, stop and down, and have each call repeated back.
8. Just clear of the deck, bounce hard on each halyard in turn.

## Who does what

| Person | Job |
|---|---|
| Climber | Gives the calls, and keeps a hand or a leg round the mast. |
| On the winch | Hoists steadily, watches the climber, and cleats the halyard at each stop. |
| On the safety line | Keeps the second halyard free of slack, round its own winch. |

Nobody stands under the climber, and nobody walks away. Do not rely on a self-tailer or a clutch alone. A powered winch can pull a knot into the sheave, or a limb into the rigging, before anyone feels the strain.

## Work from the top down

Go to the top first, glancing at each fitting on the way. If you see a crack or a broken strand, come straight down.

1. **Masthead:** welds, pins, split pins and sheaves.
2. **Furler:** the top swivel, the halyard’s lead and the stay above the foil.
3. **Tangs and terminals:** cracks, stretched holes and seating. See [swage inspection](swageInspection).
4. **Stays:** the [stocking test](stockingTest), just below each terminal.
5. **Spreaders:** roots and tips, with the boots off.

Photograph every fitting from both sides, even those that look sound. It is easier to call your findings down to the crew, and to study the photos afterwards, than to type in a chair.

## Coming down

The crew takes the halyard out of the self-tailer and eases it hand over hand, with enough turns on the winch to hold you easily. The safety line is paid out at the same pace. Stay tied on until both feet are on deck.
`,
};
