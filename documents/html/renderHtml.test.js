import {createRig} from '../../testing/boats';
import {createMemoryDevice} from '../../testing/memoryDevice';
import {listHtmlTexts, renderTestHtml} from '../../testing/reports';

const MARKUP_TEXT = '<q>"R&amp;R\'';

const renderBlocks = (blocks, text = 'Title') =>
  renderTestHtml(
    {device: createMemoryDevice()},
    {boatName: text, title: text, subtitle: text, blocks},
  );

/** One block of each type, with `text` in every text field. */
const createBlocks = text => {
  const cell = {text, detail: text};
  const ratedCell = {...cell, condition: 'poor', optionIndex: 0};
  const fact = {...cell, label: text};
  const photos = [{image: {fileName: text}, caption: text}];
  const rig = createRig();
  const points = [{takenAt: '2026-05-01T12:00:00Z', value: 30}];
  return [
    ...['heading', 'subheading', 'paragraph', 'footnote'].map(type => ({
      type,
      text,
    })),
    {type: 'facts', facts: [fact]},
    {type: 'counts', counts: [fact]},
    {type: 'notice', title: text, lines: [cell, ratedCell]},
    {type: 'photos', photos},
    {
      type: 'finding',
      title: text,
      rating: ratedCell,
      source: text,
      note: text,
      photos,
    },
    {type: 'declaration', text, signatureLabels: [text]},
    {
      type: 'table',
      columns: [
        {title: text, weight: 1},
        {title: text, weight: 1, options: [text]},
      ],
      rows: [[cell, ratedCell]],
      total: fact,
    },
    {
      type: 'charts',
      charts: [
        {
          title: text,
          data: {
            unit: 'gauge',
            gaugeName: text,
            lines: [{side: 'port', points}],
          },
        },
      ],
    },
    {
      type: 'diagram',
      rig: {
        ...rig,
        components: rig.components.map(component => ({
          ...component,
          label: text,
        })),
      },
      conditionsById: {},
      pendingDefectIds: [],
    },
  ];
};

test.each(createBlocks(MARKUP_TEXT))(
  'text in a $type block is escaped',
  block => {
    const html = renderBlocks([block]);

    expect(html).toContain('&#60;q&#62;');
    expect(html).not.toContain('<q>');
  },
);

test('text in the header and the page title is escaped', () => {
  const html = renderBlocks([], MARKUP_TEXT);

  expect(html).not.toContain('<q>');
  expect(listHtmlTexts(html)).toEqual(Array(3).fill(MARKUP_TEXT));
});

test("uses no print feature that the phones' web views lack", () => {
  expect(renderBlocks(createBlocks('Text'))).not.toMatch(
    /background|<thead|<tr|break-after|position: fixed|counter\(|display: (flex|grid)/,
  );
});
