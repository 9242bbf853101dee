import {Buffer} from 'node:buffer';
import {unzipSync, zipSync} from 'fflate';
import {commitImport} from '../store/backup/commitImport';
import {listLocalCopies} from '../store/backup/localCopies';
import {
  discardImport,
  stageLocalCopy,
  stagePickedBackup,
} from '../store/backup/stageImport';
import {unwrapResult} from './inspections';

/** Runs an export thunk, and resolves to the bytes of the saved file. */
export const saveExport = async ({dispatch, device}, createExport) => {
  unwrapResult(await dispatch(createExport({destination: 'save'})));
  return device.documentPicker.savedFiles.at(-1).content;
};

export const stageContent = async ({dispatch, device}, content) => {
  const {documentPicker} = device;
  documentPicker.queueDocument({
    fileName: 'renamed',
    content: Buffer.from(content),
  });
  return dispatch(stagePickedBackup(await documentPicker.pickDocument()));
};

/** Imports a file as the import screen does, and resolves to the result. */
export const importContent = async (app, content, options) => {
  const staged = await stageContent(app, content);
  if (!staged.ok) {
    return staged;
  }
  const result = await app.dispatch(commitImport(staged.value, options));
  await app.dispatch(discardImport(staged.value));
  return result;
};

/** Restores the newest local copy of `kind`. */
export const restoreLocalCopy = async ({dispatch, device}, kind) => {
  const copies = await listLocalCopies(device.files);
  const {fileName} = copies.find(copy => copy.kind === kind);
  const staged = unwrapResult(await dispatch(stageLocalCopy(fileName)));
  unwrapResult(await dispatch(commitImport(staged)));
};

/** Maps each entry's path to its bytes. */
export const readZip = content => unzipSync(new Uint8Array(content));

export const createZip = contentsByPath =>
  zipSync(
    Object.fromEntries(
      Object.entries(contentsByPath).map(([path, content]) => [
        path,
        new Uint8Array(Buffer.from(content)),
      ]),
    ),
  );
