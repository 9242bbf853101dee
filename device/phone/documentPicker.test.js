import {testOnPlatforms} from '../../testing/native/testOnPlatforms';

const DOCUMENT = {fileName: 'Stayward backup (1).zip', content: 'records'};

const writeBackup = async (files, text = 'records') => {
  const path = `${files.documentDirectory}/stored #1.zip`;
  await files.writeText(path, text);
  return {path, fileName: 'Stayward backup.zip', mimeType: 'application/zip'};
};

describe('pickDocument', () => {
  testOnPlatforms(
    'gives the name and size',
    async ({phone, documentPicker}) => {
      phone.user.document = DOCUMENT;
      expect(await documentPicker.pickDocument()).toMatchObject({
        fileName: DOCUMENT.fileName,
        byteCount: 7,
      });
    },
  );

  testOnPlatforms(
    'copies to a path that can be read',
    async ({phone, files, documentPicker}) => {
      phone.user.document = DOCUMENT;
      const {copyToCache} = await documentPicker.pickDocument();
      expect(await files.readText(await copyToCache())).toBe('records');
    },
  );

  testOnPlatforms(
    'rejects a copy that resolves with an error',
    async ({phone, documentPicker}) => {
      phone.user.document = DOCUMENT;
      phone.fileSystem.freeByteCount = 0;
      const {copyToCache} = await documentPicker.pickDocument();
      await expect(copyToCache()).rejects.toThrow('ENOSPC');
    },
  );

  testOnPlatforms(
    'gives undefined when cancelled',
    async ({phone, documentPicker}) => {
      phone.user.cancels = true;
      expect(await documentPicker.pickDocument()).toBeUndefined();
    },
  );

  testOnPlatforms('passes on other errors', async ({phone, documentPicker}) => {
    const error = {code: 'ASYNC_OP_IN_PROGRESS'};
    jest
      .spyOn(phone.nativeModules.RNDocumentPicker, 'pick')
      .mockRejectedValue(error);
    await expect(documentPicker.pickDocument()).rejects.toBe(error);
  });
});

describe('saveDocument', () => {
  testOnPlatforms(
    'saves under the display name',
    async ({phone, files, documentPicker}) => {
      expect(await documentPicker.saveDocument(await writeBackup(files))).toBe(
        'saved',
      );
      expect(phone.savedFiles).toEqual([
        {fileName: 'Stayward backup.zip', content: Buffer.from('records')},
      ]);
    },
  );

  testOnPlatforms(
    'leaves the source and no copy',
    async ({phone, files, documentPicker}) => {
      const file = await writeBackup(files);
      await documentPicker.saveDocument(file);
      expect([...phone.fileSystem.contents.keys()]).toEqual([file.path]);
    },
  );

  testOnPlatforms(
    'reports cancellation',
    async ({phone, files, documentPicker}) => {
      phone.user.cancels = true;
      expect(await documentPicker.saveDocument(await writeBackup(files))).toBe(
        'cancelled',
      );
    },
  );

  testOnPlatforms(
    'rejects a save that resolves with an error',
    async ({files, documentPicker}) => {
      const emptyFile = await writeBackup(files, '');
      await expect(documentPicker.saveDocument(emptyFile)).rejects.toThrow(
        'No data was copied',
      );
    },
    ['android'],
  );
});
