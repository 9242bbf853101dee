import {generatePDF} from 'react-native-html-to-pdf';
import {createTaskQueue} from '../../domain/taskQueue';
import {PAGE_MARGIN_POINTS, PAPER_POINTS, type PdfPort} from '../ports/pdf';
import {files} from './files';

// Android gives up by itself after 30 s. A stalled job on iOS never settles.
const TIMEOUT_MS = 45_000;

const rejectOnTimeout = <TResult>(job: Promise<TResult>): Promise<TResult> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`PDF rendering exceeded ${TIMEOUT_MS} ms.`)),
      TIMEOUT_MS,
    );
    job.then(resolve, reject).finally(() => clearTimeout(timer));
  });

const renderPdf: PdfPort['renderPdf'] = async (html, paperSize) => {
  const {filePath} = await rejectOnTimeout(
    generatePDF({
      html,
      ...PAPER_POINTS[paperSize],
      // Only iOS reads these three.
      padding: PAGE_MARGIN_POINTS,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    }),
  );
  // iOS resolves even when the write failed.
  if ((await files.getByteCount(filePath)) === 0) {
    throw new Error(`Rendered PDF is empty: ${filePath}`);
  }
  return filePath;
};

// An overlapping job is rejected on Android and orphans the first on iOS.
const enqueueTask = createTaskQueue();

export const pdf: PdfPort = {
  renderPdf: (html, paperSize) => enqueueTask(() => renderPdf(html, paperSize)),
};
