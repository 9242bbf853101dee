import {PAPER_POINTS, type PdfPort} from '../../device/ports/pdf';
import type {Faults} from '../faults';
import type {FileSystem} from './fileSystem';

/** The dev server prints the HTML with Chromium. */
export const createPdf = (fileSystem: FileSystem, faults: Faults): PdfPort => ({
  renderPdf: async (html, paperSize) => {
    if (faults.has('pdfFailure')) {
      throw new Error('Simulated PDF failure.');
    }
    const response = await fetch('/pdf', {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify({html, paper: PAPER_POINTS[paperSize]}),
    });
    if (!response.ok) {
      throw new Error(await response.text());
    }
    return fileSystem.writeTemporaryBlob(await response.blob(), 'pdf');
  },
});
