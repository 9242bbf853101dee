import {testOnPlatforms} from '../../testing/native/testOnPlatforms';

const writeReport = async (files, text = 'report') => {
  const path = `${files.documentDirectory}/stored.pdf`;
  await files.writeText(path, text);
  return {path, fileName: 'Måke #2 100%.pdf', mimeType: 'application/pdf'};
};

testOnPlatforms(
  'shares a stored file under its display name',
  async ({phone, files, share}) => {
    expect(await share.shareFile(await writeReport(files))).toBe('shared');
    expect(phone.sharedFiles).toMatchObject([
      {
        fileName: 'Måke #2 100%.pdf',
        mimeType: 'application/pdf',
        text: 'report',
      },
    ]);
  },
);

testOnPlatforms(
  'keeps a shared copy readable after the next share',
  async ({phone, files, share}) => {
    await share.shareFile(await writeReport(files, 'first'));
    await share.shareFile(await writeReport(files, 'second'));
    const texts = await Promise.all(
      phone.sharedFiles.map(({path}) => files.readText(path)),
    );
    expect(texts).toEqual(['first', 'second']);
  },
);

testOnPlatforms(
  'reports a dismissed sheet as cancelled',
  async ({phone, files, share}) => {
    phone.user.cancels = true;
    expect(await share.shareFile(await writeReport(files))).toBe('cancelled');
  },
);

testOnPlatforms(
  'reports a native failure as unavailable',
  async ({phone, files, share}) => {
    jest
      .spyOn(phone.nativeModules.RNShare, 'open')
      .mockRejectedValue(new Error('not_available'));
    expect(await share.shareFile(await writeReport(files))).toBe('unavailable');
  },
);

testOnPlatforms(
  'leaves only the original when the copy fails',
  async ({phone, files, share}) => {
    const file = await writeReport(files);
    phone.fileSystem.freeByteCount = 0;
    expect(await share.shareFile(file)).toBe('unavailable');
    expect([...phone.fileSystem.contents.keys()]).toEqual([file.path]);
  },
);
