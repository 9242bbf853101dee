const {fillField, tapButton, tapTab} = require('./controls');

const FORM_TITLE = 'Rig Condition Report';
const PASTED_EMAIL = [
  '> Please check the following.',
  '>',
  '> A. Hull',
  '> A1 Chainplates free of',
  '> cracks ☐ Sound ☐ Monitor ☐ Defective',
  '> B. Deck',
  '> B1 Turnbuckles locked',
  '> B2 Swages',
].join('\r\n');

/** Ends on the review step. */
const pasteForm = async (page, checklistText = PASTED_EMAIL) => {
  await tapTab(page, 'Inspect');
  await tapButton(page, 'Add your insurer’s form');
  await fillField(page, 'Insurer', 'Harbour Mutual');
  await fillField(page, 'Form title', FORM_TITLE);
  await fillField(page, 'Checklist text', checklistText);
  await fillField(page, 'Word for no defect', 'Sound');
  await fillField(page, 'Word for needs attention', 'Monitor');
  await fillField(page, 'Word for failed', 'Defective');
  await fillField(page, 'Declaration', 'I looked at every item myself.');
  await tapButton(page, 'Next');
};

module.exports = {FORM_TITLE, pasteForm};
