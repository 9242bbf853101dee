import type {FilesPort} from '../../device/ports/files';
import type {OutgoingFile} from '../../device/ports/share';
import {createFailure, createSuccess, type Result} from '../../domain/result';
import type {Formatter} from '../../i18n/formatter';
import {getPdfDirectory} from '../../store/directories';
import {ignoreFailure} from '../../store/ignoreFailure';
import type {AppThunk} from '../../store/types';
import {renderHtml} from '../html/renderHtml';
import type {PrintableDocument} from '../model';
import {embedPhotos, type EmbedOptions} from './embedPhotos';
import {getPdfFileName} from './fileName';
import {getPaperSize} from './paperSize';

/** Each document has its own directory, since two can share a file name. */
const replaceSavedPdf = async (
  files: FilesPort,
  document: PrintableDocument,
  temporaryPath: string,
): Promise<OutgoingFile> => {
  const directory = `${getPdfDirectory(files, document.boatId)}/${document.id}`;
  const fileName = getPdfFileName(document);
  const path = `${directory}/${fileName}`;
  try {
    await files.removePath(directory);
    await files.createDirectory(directory);
    await files.copyFile(temporaryPath, path);
  } catch (error) {
    await ignoreFailure(files.removePath(directory));
    throw error;
  }
  return {path, fileName, mimeType: 'application/pdf'};
};

export const savePdf =
  (
    document: PrintableDocument,
    formatter: Formatter,
    options: EmbedOptions = {},
  ): AppThunk<Promise<Result<OutgoingFile, 'notSaved'>>> =>
  async (_dispatch, getState, {device}) => {
    let temporaryPath: string | undefined;
    try {
      const base64ByFileName = await embedPhotos(device, document, options);
      temporaryPath = await device.pdf.renderPdf(
        renderHtml(document, {formatter, base64ByFileName}),
        getPaperSize(device.region.countryCode),
      );
      // A boat deleted during rendering must leave no file behind.
      return getState().boats[document.boatId]
        ? createSuccess(
            await replaceSavedPdf(device.files, document, temporaryPath),
          )
        : createFailure('notSaved');
    } catch {
      return createFailure('notSaved');
    } finally {
      if (temporaryPath) {
        await ignoreFailure(device.files.removePath(temporaryPath));
      }
    }
  };
