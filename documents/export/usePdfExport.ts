import {useEffect, useRef, useState} from 'react';
import type {OutgoingFile, ShareResult} from '../../device/ports/share';
import {useServices} from '../../helpers/services';
import {useStoreDispatch} from '../../store/hooks';
import type {PrintableDocument} from '../model';
import type {PhotoProgress} from './embedPhotos';
import {savePdf} from './savePdf';

export type PdfExportState =
  | {status: 'idle'}
  | {status: 'working'; progress: PhotoProgress}
  | {status: 'failed'}
  | {
      status: 'notShared';
      reason: Exclude<ShareResult, 'shared'>;
      file: OutgoingFile;
      document: PrintableDocument;
    };

const IDLE_STATE: PdfExportState = {status: 'idle'};

interface PdfExport {
  state: PdfExportState;
  /** Saves the PDF, unless it is saved already, and opens the share sheet. */
  sharePdf: () => Promise<void>;
}

export const usePdfExport = (document: PrintableDocument): PdfExport => {
  const {device, formatter} = useServices();
  const dispatch = useStoreDispatch();
  const [lastState, setLastState] = useState<PdfExportState>(IDLE_STATE);
  const runningJobRef = useRef<AbortController>(undefined);

  // Without this, the share sheet would open over whichever screen came next.
  useEffect(() => () => runningJobRef.current?.abort(), []);

  // A PDF saved before a correction or an edit must not be offered again.
  const isStale =
    lastState.status === 'notShared' && lastState.document !== document;
  const state = isStale ? IDLE_STATE : lastState;

  const shareFile = async (file: OutgoingFile): Promise<PdfExportState> => {
    const result = await device.share.shareFile(file);
    return result === 'shared'
      ? IDLE_STATE
      : {status: 'notShared', reason: result, file, document};
  };

  const saveAndShare = async (signal: AbortSignal): Promise<PdfExportState> => {
    const result = await dispatch(
      savePdf(document, formatter, {
        signal,
        onProgress: progress => setLastState({status: 'working', progress}),
      }),
    );
    return result.ok && !signal.aborted
      ? shareFile(result.value)
      : {status: 'failed'};
  };

  const sharePdf = async (): Promise<void> => {
    if (runningJobRef.current) {
      return;
    }
    const job = new AbortController();
    runningJobRef.current = job;
    setLastState(
      await (state.status === 'notShared'
        ? shareFile(state.file)
        : saveAndShare(job.signal)),
    );
    runningJobRef.current = undefined;
  };

  return {state, sharePdf};
};
