import type {Article} from './article';

export const replacementSchedules: Article = {
  id: 'replacementSchedules',
  title: 'Replacement schedules: rigging lifespan and when to re-rig',
  topic: 'ownership',
  summary: 'How long each material lasts, and what shortens it.',
  sources: [
    'Ranges gathered from riggers’ and surveyors’ pages and sailors’ forums',
    'theriggingco.com',
    'The rigger Brion Toss, on rigging of unknown age',
  ],
  body: `
Rigging is replaced for one of two reasons: you found something, or it is old enough that what you cannot find has become the risk. Fatigue builds up inside terminals and under rod heads with nothing to see, so a good inspection does not reset the clock.

## How long it lasts

Sources disagree, because boats lead different lives. Stayward starts from the figures on the left. Your maker’s advice comes first, and you can change the lifespan of any component.

| Stayward’s default | What sources say |
|---|---|
| 1x19 wire: 12 years | 7 to 15 years, or 15,000 to 40,000 miles. About 10 years in warm salt water, and up to 20 in the north. |
| Rod: 15 years | 15 to 20 years, with the [heads serviced](rodRigging) in between. |
| Dyneema: 8 years | 5 to 8 years, uncovered, in the tropics. |
| PBO: 5 years | 3 to 5 years, from a single forum post. |
| Stainless hardware: 20 years | No source was found. One [chainplate](chainplateFailures) had cracked at 10. |

Your insurer may set a shorter limit. Many want stainless rigging renewed at 10 to 12 years. See [insurance surveys](insuranceSurveys).

## Which end of the range?

Choose the shorter life if the boat lives in warm salt water, crosses oceans or races hard. Do the same if she has been knocked down, has sailed with slack rigging, or rolls on an exposed mooring all year. Cool or fresh water, short seasons and winters with the mast down all point the other way.

Stayward counts years, not miles. Before a long passage, ask how old the rig will be, and how far it will have sailed, when you get back.

## If you do not know the age

Wire carries no date. Ask earlier owners and the yard for invoices, and read old surveys. Failing that, follow the rigger Brion Toss’s advice and assume it is the oldest it could be, which may be the age of the boat.

A component with no date shows “Age unknown” and never raises a warning. Entering the earliest possible year is more useful than leaving it blank.

## Replace now, whatever the age

- Wire with a broken strand, a lump or a spiral rust stripe.
- Wire or rod that has been kinked.
- Any cracked terminal, turnbuckle, toggle or chainplate.
- Fibre that has been cut or melted.

Shrouds are renewed in pairs. If one stay has failed from age, the rest of that set are suspect.

## Planning a re-rig

1. Inspect in autumn, so that the work can be done over the winter.
2. Mark and measure each turnbuckle’s setting while the rig is still tuned.
3. Label every stay, and record its diameter, pin sizes and length from pin to pin.
4. Decide about turnbuckles, toggles and chainplates while the mast is down. Remember the forestay inside the furler.
5. Price the job in the Parts tab, so that riggers quote for the same list.
6. Afterwards use Replace on each renewed component, and keep the invoice.
7. Check the tension after the first few sails, once the new rigging has bedded in.
`,
};
