import type {Article} from './article';

export const dyePenetrant: Article = {
  id: 'dyePenetrant',
  title: 'Dye penetrant testing (crack detection)',
  topic: 'inspecting',
  summary: 'Make a crack too fine for the loupe draw its own line.',
  sources: [
    'General industrial practice for penetrant testing; your kit’s instructions come first',
  ],
  body: `
Dye penetrant finds cracks that are too tight to see. A thin, strongly coloured liquid soaks into any opening in the metal. You wipe the surface clean and coat it with a white powder, which draws the dye back out as a line much wider than the crack itself.

Use it on swages, toggles, turnbuckles, tangs and chainplates: once a year as part of the Annual Deep Inspection, and whenever the loupe leaves you in doubt. It is no use on the wire itself, since dye collects between the strands.

## What you need

A kit of cleaner, penetrant and developer, as sold by welding suppliers. You also need lint-free cloths, a small brush, gloves, eye protection and something to cover the deck. Pick a dry, still day within the temperature range on the cans.

> The dye stains gelcoat, teak and sails, and the solvent burns. Mask everything below the work, keep flames away, and keep both off fibre rigging.

## Step by step

1. **Clean.** Remove rust, wax and grease with a nylon pad and the cleaner. Do not file or grind, which can smear metal over a crack.
2. **Dry.** A crack full of water or solvent has no room for dye.
3. **Apply the penetrant.** On deck it is tidier to brush it on than to spray it. Cover the part all round.
4. **Wait.** Keep it wet for at least 10 minutes, and for 20 to find tight cracks in stainless steel.
5. **Wipe.** Use a dry cloth, then one dampened with cleaner, until no more colour comes off. Never spray cleaner on the part: that flushes the dye out of the cracks.
6. **Develop.** Shake the can and spray one thin, even coat. A thick coat buries fine lines.
7. **Read it** in bright light, after the time stated on the kit.
8. **Photograph** anything that shows, then clean the part and lubricate any threads again.

## Reading the result

| You see | It means |
|---|---|
| A line | A crack. Rate it **Poor**. |
| Dots in a row | Probably a tight crack. Rate it **Poor**. |
| A few separate dots | Pores or small pits. Rate it **Fair** and keep the photo. |
| Colour all over | Dye was left on the surface. Clean it and start again. |
| Bleeding from a joint | Dye trapped in a thread or where the wire enters. Look for a line leading away from it. |

If you are unsure of a mark, clean the part completely and repeat the test. A real crack comes back in the same place.

## What it cannot find

Only flaws that are open to the surface take up dye. The test cannot see corrosion inside a [swage](swageInspection), or the part of a [chainplate](chainplateFailures) that is still in the deck. A clear result does not make old rigging young again.
`,
};
