import {renderHtml} from '../documents/html/renderHtml';
import {createBodyBlocks} from '../documents/reports/inspectionBody';
import {createInspectionDocument} from '../documents/reports/inspectionDocument';
import {createRigSummaryDocument} from '../documents/reports/rigSummaryDocument';
import {createFormatter} from '../i18n/formatter';
import {
  selectAddendum,
  selectInspectionReport,
} from '../store/reports/inspectionReport';
import {selectRigSummaryReport} from '../store/reports/rigSummary';
import {runInspection, skipRemainingAndComplete} from './inspections';
import {DEFAULT_REGION} from './memoryDevice';

export const INSURER_FORM_DRAFT = {
  name: 'Rig Condition Form RC-2',
  insurerName: 'Harbour Mutual',
  ratingLabels: {pass: 'Sound', attention: 'Monitor', fail: 'Renew'},
  declaration: 'I declare that these answers are true.',
  items: [
    {
      id: 'wires',
      section: '1 Standing rigging',
      number: '1.1',
      title: 'Lower shrouds free of broken strands',
      appliesTo: ['lower'],
    },
    {
      id: 'screws',
      section: '1 Standing rigging',
      number: '1.2',
      title: 'Rigging screws locked',
      appliesTo: ['turnbuckle'],
    },
    {
      id: 'mast',
      section: '2 Spars',
      number: '2.1',
      title: 'Mast in column',
      appliesTo: [],
    },
  ],
};

export const getInspectionDocument = ({getState, device}, inspectionId) =>
  createInspectionDocument(
    createFormatter(device.region),
    selectInspectionReport(getState(), inspectionId),
    selectAddendum(getState(), inspectionId),
  );

const BODY_FORMATTER = createFormatter(DEFAULT_REGION);

/** The blocks of a report that must never change. */
export const getReportBody = (state, inspectionId) =>
  createBodyBlocks(BODY_FORMATTER, selectInspectionReport(state, inspectionId));

export const getRigSummaryDocument = ({getState, device}, boatId) =>
  createRigSummaryDocument(
    createFormatter(device.region),
    selectRigSummaryReport(getState(), boatId),
  );

/** Every photo is rendered as a placeholder. */
export const renderTestHtml = ({device}, document) =>
  renderHtml(document, {
    formatter: createFormatter(device.region),
    base64ByFileName: new Map(),
  });

/** The text nodes of the HTML body in order, without the drawings' labels. */
export const listHtmlTexts = html =>
  html
    .slice(html.indexOf('<body>'))
    .replace(/<svg.*?<\/svg>/gs, '')
    .replaceAll('\u00a0', ' ')
    .split(/<[^>]*>/)
    .map(text =>
      text.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code)).trim(),
    )
    .filter(Boolean);

export const getDocumentText = (store, document) =>
  listHtmlTexts(renderTestHtml(store, document)).join(' | ');

/** An inspection's printed text, with ` | ` between cells. */
export const getReportText = (store, inspectionId) => {
  const text = getDocumentText(
    store,
    getInspectionDocument(store, inspectionId),
  );
  const [body, addendum] = text.split(' | Addendum | ');
  return {body, addendum};
};

export const runAndGetBody = ({store, boatId}, options) =>
  getReportText(store, runInspection(store, {boatId, ...options})).body;

export const completeAndGetBody = (store, inspectionId) => {
  skipRemainingAndComplete(store, inspectionId);
  return getReportText(store, inspectionId).body;
};
