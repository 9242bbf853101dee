const {AxeBuilder} = require('@axe-core/playwright');
const {expect} = require('@playwright/test');

/** Fails on any serious or critical axe violation on the visible screen. */
const expectAccessible = async page => {
  const {violations} = await new AxeBuilder({page}).analyze();
  const descriptions = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
  expect(descriptions, 'axe violations').toEqual([]);
};

module.exports = {expectAccessible};
