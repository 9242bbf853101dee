import {PAGE_MARGIN_POINTS} from '../../device/ports/pdf';
import {CONDITIONS} from '../../domain/condition';
import {LIGHT_COLORS} from '../../helpers/palette';

const {text, secondaryText, outline, condition} = LIGHT_COLORS;
const RULE = '1px solid #c4c9d1';

const conditionRules = CONDITIONS.map(
  name => `.${name} { color: ${condition[name].text}; }`,
).join('\n');

// No rule sets a background, because iOS before 16.4 does not print them.
export const STYLE_SHEET = `
@page { margin: ${PAGE_MARGIN_POINTS}pt; }
* { box-sizing: border-box; }
html { -webkit-text-size-adjust: 100%; }
body {
  margin: 0; color: ${text}; overflow-wrap: break-word;
  font: 12px/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif;
  font-variant-ligatures: none;
}
.unbreakable { page-break-inside: avoid; break-inside: avoid; }
h1, h2, h3, p, figure { margin: 0; }
h1 { font-size: 24px; line-height: 1.2; }
h2 { padding: 20px 0 3px; margin-bottom: 4px; border-bottom: 2px solid; font-size: 15px; }
h3 { padding: 12px 0 1px; font-size: 12.5px; }
p, .cell, figcaption { white-space: pre-wrap; }
p { padding: 3px 0; }
header { padding-bottom: 8px; margin-bottom: 4px; border-bottom: 3px solid; }
.boat-name { font-size: 16px; font-weight: 700; }
.detail, .footnote, .label, figcaption {
  color: ${secondaryText}; font-size: 10.5px; font-weight: 400;
}
.strong, .poor, .fair { font-weight: 700; }
.right { text-align: right; }
${conditionRules}
.rated { padding-left: 17px; text-indent: -17px; }
.rated svg { width: 14px; height: 14px; margin: -1px 3px -3px 0; }

.row { display: table; table-layout: fixed; width: 100%; }
.cell { display: table-cell; padding: 3px 8px 3px 0; vertical-align: top; }
.cell:last-child { padding-right: 0; }
.ruled { border-bottom: ${RULE}; }
.table-row { font-size: 11px; }
.table-header {
  border-bottom: 1px solid ${outline}; color: ${secondaryText};
  font-size: 10px; font-weight: 700;
}
.table-header .cell { vertical-align: bottom; }
.total { padding-top: 4px; border-top: 2px solid; font-size: 14px; font-weight: 700; }
.option { padding: 3px 2px; border-left: ${RULE}; text-align: center; }
.option + .cell:not(.option) { padding-left: 8px; border-left: ${RULE}; }
.option-label { font-size: 8.5px; line-height: 1.2; }
.tick-box { display: block; width: 12px; height: 12px; margin: 1px auto; }

.counts { margin-top: 10px; border: 1px solid ${outline}; }
.counts .cell { padding: 5px 8px; }
.counts .cell + .cell { border-left: ${RULE}; }
.count { font-size: 20px; font-weight: 700; line-height: 1.15; }
.footnote { padding: 8px 0 0; }
.notice { margin: 10px 0 2px; padding: 6px 10px; border: 1px solid; border-left-width: 5px; }
.notice-line { padding-top: 2px; }
.finding { padding-top: 12px; }
.finding .rated { display: inline-block; }
.finding .row { border-bottom: 1px solid ${outline}; font-size: 12.5px; }
.figures .cell { padding: 6px 6px 4px 0; }
.figures .cell + .cell { padding: 6px 0 4px 6px; }
.figures svg { display: block; width: 100%; }
img { display: block; max-width: 100%; max-height: 250px; border: ${RULE}; }
.missing-photo { padding: 56px 12px; border: 1px dashed ${outline}; text-align: center; }
.diagram { padding-top: 10px; text-align: center; }
.diagram .cell { padding: 0 3px; vertical-align: bottom; }
.diagram svg { display: block; width: 100%; max-height: 258px; }
.legend { padding-top: 6px; font-size: 10.5px; text-align: center; }
.legend .rated { display: inline-block; margin: 0 9px; font-weight: 400; }
.signatures .cell { padding: 44px 20px 0 0; }
.signatures .label { padding-top: 2px; border-top: 1px solid ${text}; }
`;
