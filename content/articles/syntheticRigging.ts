import type {Article} from './article';

export const syntheticRigging: Article = {
  id: 'syntheticRigging',
  title: 'Synthetic standing rigging: Dyneema (HMPE) and PBO fibre',
  topic: 'materials',
  summary: 'Two fibres that look alike and age in quite different ways.',
  sources: [
    'A supplier’s posts on the briontoss.com forum',
    'sustainablesailing.net',
    'SAIL',
    'Practical Sailor',
    'One sailor’s forum post, for the life of PBO',
  ],
  body: `
Fibre stays weigh far less than steel and do not rust. They have other enemies: chafe, heat and sunlight. The two common fibres need different care, so find out from the invoice or the maker’s label which you have.

| Fibre | What to know |
|---|---|
| Dyneema | A slippery braid, spliced round thimbles and often tensioned with lashings. Wear shows on its surface. Stayward gives it 8 years. |
| PBO | A bundle of fibres sealed inside a cover, with factory-made ends. Damage does not show. Stayward gives it 5 years. |

Those defaults are at the long end of what is reported. Uncovered Dyneema in the tropics is given 5 to 8 years. The only figure found for PBO, in one forum post, is 3 to 5. If your maker states a life, enter that.

## Why Dyneema goes slack

Dyneema stays are sized to limit stretch and creep, not for strength. They can lengthen for three reasons, which are worth telling apart.

- **Bedding in.** The braid and the splices settle when new, or after being coiled. This stops.
- **Temperature.** The rig is slacker in the cold and tightens again as it warms. Take up all the slack on a cold day and it may be too tight on a hot one.
- **Creep.** Under steady load the fibre slowly grows longer. This is permanent. A stay that keeps needing adjustment may be undersized or too tight.

Note the temperature when you check the tension, and photograph each lashing beside a rule.

## Inspecting Dyneema

1. Run each stay through your hand, feeling for thin, flat or hard places.
2. Look wherever sheets, sails or hanks touch it, and at the spreader tips. Slide chafe covers aside.
3. Check that no splice has drawn out. A whipping or a pen mark makes movement easy to see.
4. Look inside each eye for a crushed thimble or a sharp edge.
5. Check the lashings for chafe, secure ends and room left to tighten.

Light, even fuzz is **Fair**. Cut strands, a glazed or melted patch, a thin place or a slipped splice is **Poor**.

## Inspecting PBO

Light and moisture destroy PBO, so what you are inspecting is its protection.

1. Feel along the whole cover for cuts, wrinkles and worn places.
2. Look all round the seal at each terminal.
3. Look hardest at spreader tips, and where the boom or sheets can reach.

> If the cover or a seal is broken, rate the stay Poor and call the maker. An owner can neither judge the fibre nor repair it.

## The metal is still there

A fibre rig still hangs on toggles, pins, tangs and [chainplates](chainplateFailures), which age as they would under wire. Stayward lists a swage for each stay: use it for the splice or end fitting. Keep solvents and dye penetrant off the fibre, and wash it with fresh water only.
`,
};
