// `scope` is a page or a locator. `name` is the control's whole accessible name.

const getButton = (scope, name) =>
  scope.getByRole('button', {name, exact: true});

const getCheckbox = (scope, name) =>
  scope.getByRole('checkbox', {name, exact: true});

const getField = (scope, name) =>
  scope.getByRole('textbox', {name, exact: true});

/** A list row is named by all of its text, so `text` can be any part of it. */
const getRow = (scope, text) => scope.getByRole('button', {name: text});

const tapButton = (scope, name) => getButton(scope, name).tap();

const tapCheckbox = (scope, name) => getCheckbox(scope, name).tap();

const tapRadio = (scope, name) =>
  scope.getByRole('radio', {name, exact: true}).tap();

const tapTab = (scope, name) =>
  scope.getByRole('tab', {name, exact: true}).tap();

const fillField = (scope, name, text) => getField(scope, name).fill(text);

const fillFields = async (scope, textByName) => {
  for (const [name, text] of Object.entries(textByName)) {
    await fillField(scope, name, text);
  }
};

/** Opens a form with `buttonName`, fills it by label and saves it. */
const submitForm = async (page, buttonName, textByLabel, radioNames = []) => {
  await tapButton(page, buttonName);
  await fillFields(page, textByLabel);
  for (const name of radioNames) {
    await tapRadio(page, name);
  }
  await tapButton(page, 'Save');
};

module.exports = {
  fillField,
  fillFields,
  getButton,
  getCheckbox,
  getField,
  getRow,
  submitForm,
  tapButton,
  tapCheckbox,
  tapRadio,
  tapTab,
};
