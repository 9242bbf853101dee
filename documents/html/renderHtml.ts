import type {PrintableDocument} from '../model';
import {markup, type Markup} from './markup';
import {renderBlock} from './renderBlock';
import type {FigureContext} from './renderFigures';
import type {Fragment} from './renderTable';
import {STYLE_SHEET} from './styleSheet';

// The Android web view that prints this has scripts and file access enabled.
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

const wrapUnbreakable = (content: Markup | Markup[]): Markup =>
  markup`<div class="unbreakable">${content}</div>\n`;

// WebKit ignores `break-after: avoid`, so a heading shares an unbreakable block
// with what follows it. A group taller than a page breaks between its fragments.
const groupFragments = (fragments: Fragment[]): Markup[] => {
  const groups: Markup[] = [];
  let group: Markup[] = [];
  for (const fragment of fragments) {
    group.push(wrapUnbreakable(fragment));
    if (!fragment.keepsWithNext) {
      groups.push(wrapUnbreakable(group));
      group = [];
    }
  }
  return [...groups, ...group];
};

export const renderHtml = (
  {boatName, title, subtitle, blocks}: PrintableDocument,
  context: FigureContext,
): string =>
  markup`<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${boatName}: ${title}</title>
<style>${{source: STYLE_SHEET}}</style>
</head>
<body>
<header>
<h1>${title}</h1>
<div class="boat-name">${boatName}</div>
<div>${subtitle}</div>
</header>
${groupFragments(blocks.flatMap(block => renderBlock(block, context)))}
</body>
</html>`.source;
