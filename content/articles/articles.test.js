import {listArticleReferences} from '../checklists/articleReferences';
import {ITEM_DEFINITIONS} from '../checklists/items';
import {ARTICLES, findArticle, searchArticles} from '.';
import {DRAWING_IDS} from './article';

const LINK = /(?<!!)\[[^\]]+\]\(([^)]+)\)/g;
const IMAGE = /!\[[^\]]+\]\((\S+) "[^"]+"\)/g;

const listTargets = (text, pattern) =>
  [...text.matchAll(pattern)].map(([, target]) => target);

test('there are fourteen articles with distinct ids', () => {
  expect(new Set(ARTICLES.map(article => article.id)).size).toBe(14);
});

describe.each(ARTICLES)('$id', ({body, sources}) => {
  test('has 400 to 800 words', () => {
    const wordCount = body.match(/\S*\w\S*/g).length;
    expect(wordCount).toBeGreaterThanOrEqual(400);
    expect(wordCount).toBeLessThanOrEqual(800);
  });

  test('links only to bundled articles', () => {
    expect(listTargets(body, LINK).filter(id => !findArticle(id))).toEqual([]);
  });

  test('has two columns in each table, to fit a small phone', () => {
    const columnCounts = body
      .match(/^\|.+/gm)
      .map(row => row.split('|').length - 2);
    expect(new Set(columnCounts)).toEqual(new Set([2]));
  });

  test('names a source', () => {
    expect(sources).not.toHaveLength(0);
  });
});

test('the images are exactly the bundled drawings', () => {
  const imageSources = ARTICLES.flatMap(({body}) => listTargets(body, IMAGE));
  expect(new Set(imageSources)).toEqual(new Set(DRAWING_IDS));
});

test('every checklist item links to a bundled article', () => {
  expect(
    Object.values(ITEM_DEFINITIONS).filter(
      item => !findArticle(item.articleId),
    ),
  ).toEqual([]);
});

test('an article refers back to an item in every checklist that has it', () => {
  const {occurrences} = listArticleReferences('swageInspection').find(
    ({itemId}) => itemId === 'swageMagnification',
  );
  expect(occurrences).toMatchObject([
    {templateName: 'Seasonal Inspection', number: '15'},
    {templateName: 'Annual Deep Inspection', number: '27'},
    {templateName: 'Insurance Rig Inspection', number: 'B6'},
  ]);
});

describe('searchArticles', () => {
  test.each([
    ['SWAGE', 'swageInspection'],
    ['dynéema', 'syntheticRigging'],
    ['bottlescrew', 'rigAnatomy'],
    ['chain plate', 'chainplateFailures'],
    ['  test nylon ', 'stockingTest'],
    ["bosun's chair", 'goingAloft'],
    ['bosuns chair', 'goingAloft'],
    ['haul out', 'winterCare'],
  ])('%j finds %s', (query, articleId) => {
    expect(searchArticles(query).map(({id}) => id)).toEqual([articleId]);
  });

  test('a blank query finds every article', () => {
    expect(searchArticles(' ')).toEqual(ARTICLES);
  });

  test('a word that is only in a body finds nothing', () => {
    expect(searchArticles('loupe')).toEqual([]);
  });
});
