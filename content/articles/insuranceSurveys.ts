import type {Article} from './article';

export const insuranceSurveys: Article = {
  id: 'insuranceSurveys',
  title: 'Insurance survey requirements: what underwriters ask for',
  topic: 'ownership',
  summary: 'Age limits, proof of renewal, and where your own report fits.',
  sources: [
    'Marine surveyors’ pages and sailors’ forums; no insurer’s own form could be obtained',
    'cmarinesurveyors.com',
  ],
  body: `
There is no single rule for rigging. Many insurers want stainless rigging renewed at 10 to 12 years. Some accept a survey aloft instead, and some set no age at all. Only your own policy, and what your insurer tells you in writing, applies to your boat.

> Nothing that we found says an insurer will take an owner’s inspection in place of a professional’s. Ask before you rely on one.

Your own records are still worth having. They show that the rig has been looked after, tell a surveyor where to look, and let you fix faults before the survey.

## Questions for your insurer

1. Is there an age limit for standing rigging, and does it cover chainplates and turnbuckles?
2. Will an inspection do in place of renewal? Who must carry it out, and how often?
3. Must it be done aloft, or with the mast down?
4. Is there a form that you want used?
5. What would be deducted for age if the mast were lost?
6. Do racing or offshore passages change any of this?

The deduction matters, because claims on old rigs are often paid at a steep discount. A policy can also bind you to carry out a surveyor’s recommendations, so treat each one as a condition of cover until you are told otherwise.

## What to keep

| Record | What it shows |
|---|---|
| Rigging invoices | The age of each part. Wire carries no date, so the invoice is the proof. |
| Surveys | What a professional saw and recommended. |
| Repair receipts | That the recommendations were carried out. |
| Your reports | Regular checks, with dates, photos and readings. |

Keep copies off the boat, and export a backup from Settings.

## Using the forms in Stayward

The **Insurance Rig Inspection** is a general form that bears no insurer’s name. It covers hull attachments, deck level, stays, fittings aloft, spars, and furling and running gear. Each item is rated Pass, Attention or Fail, and the PDF ends with a declaration to sign.

If your insurer has its own checklist, add it from the Inspect tab. Paste the text from their PDF or email, and enter their three rating words and their declaration. The inspection and its PDF then follow their sections, numbers and words.

## Say what you did not see

Skip any item that you did not examine, and state truthfully whether you worked from the deck, aloft or with the mast down. No visual check reaches rod heads, covered wire, the inside of a furler or the buried part of a [chainplate](chainplateFailures). A report that says so is more use than a column of ticks, and you are the one who signs it.

## After a failure

Make the crew and the boat safe first. Then photograph everything, keep the broken parts if you safely can, and tell the insurer before you order repairs. The broken surface often shows [why it failed](failureModes).
`,
};
