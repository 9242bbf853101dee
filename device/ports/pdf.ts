export type PaperSize = 'a4' | 'letter';

export const PAPER_POINTS: Record<PaperSize, {width: number; height: number}> =
  {
    a4: {width: 595, height: 842},
    letter: {width: 612, height: 792},
  };

/** Android takes it from the HTML's `@page` rule, iOS from the adapter. */
export const PAGE_MARGIN_POINTS = 40;

export interface PdfPort {
  /** Resolves to a non-empty temporary file. Jobs run serially and time out. */
  renderPdf: (html: string, paperSize: PaperSize) => Promise<string>;
}
