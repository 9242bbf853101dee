import {installUpdate, launchDevice} from '../../testing/native/fakePhone';
import {testOnPlatforms} from '../../testing/native/testOnPlatforms';

testOnPlatforms('reads back written and appended text', async ({files}) => {
  const path = `${files.documentDirectory}/records.json`;
  await files.writeText(path, 'Måke');
  await files.appendText(path, ' ⛵');
  expect(await files.readText(path)).toBe('Måke ⛵');
});

testOnPlatforms('reads a file as base64', async ({files}) => {
  const path = `${files.documentDirectory}/photo.jpg`;
  await files.writeText(path, 'rig');
  expect(await files.readBase64(path)).toBe('cmln');
});

testOnPlatforms(
  'rejects text that is not UTF-8',
  async ({phone, files}) => {
    const path = `${files.cacheDirectory}/binary`;
    phone.fileSystem.putFile(path, [0xff, 0xd8]);
    await expect(files.readText(path)).rejects.toThrow('not valid UTF-8');
  },
  ['ios'],
);

testOnPlatforms('reads leading bytes as unsigned', async ({phone, files}) => {
  const path = `${files.documentDirectory}/backup.json`;
  phone.fileSystem.putFile(path, [0xef, 0xbb, 0xbf, 0x7b]);
  expect(await files.readLeadingBytes(path, 3)).toEqual([0xef, 0xbb, 0xbf]);
});

testOnPlatforms(
  'leaves no slice behind after reading leading bytes',
  async ({files}) => {
    const path = `${files.documentDirectory}/backup.json`;
    await files.writeText(path, '{}');
    await files.readLeadingBytes(path, 16);
    expect(await files.listDirectory(files.cacheDirectory)).toEqual([]);
  },
);

testOnPlatforms('gives free space as a number', async ({phone, files}) => {
  phone.fileSystem.freeByteCount = 5_000_000_000;
  expect(await files.getFreeByteCount()).toBe(5_000_000_000);
});

testOnPlatforms('lists entries with numeric sizes', async ({files}) => {
  await files.createDirectory(`${files.documentDirectory}/photos`);
  await files.writeText(`${files.documentDirectory}/note.txt`, 'swage');
  expect(await files.listDirectory(files.documentDirectory)).toMatchObject([
    {name: 'photos', isDirectory: true},
    {name: 'note.txt', isDirectory: false, byteCount: 5},
  ]);
});

testOnPlatforms('lists a missing directory as empty', async ({files}) => {
  expect(await files.listDirectory(`${files.cacheDirectory}/missing`)).toEqual(
    [],
  );
});

testOnPlatforms('rejects the size of a missing file', async ({files}) => {
  await expect(
    files.getByteCount(`${files.cacheDirectory}/missing`),
  ).rejects.toThrow('No such file');
});

testOnPlatforms('accepts a directory that already exists', async ({files}) => {
  await expect(
    files.createDirectory(files.cacheDirectory),
  ).resolves.toBeUndefined();
});

testOnPlatforms('rejects creating a directory over a file', async ({files}) => {
  const path = `${files.documentDirectory}/photos`;
  await files.writeText(path, '');
  await expect(files.createDirectory(path)).rejects.toThrow('EEXIST');
});

testOnPlatforms('accepts removing a missing path', async ({files}) => {
  await expect(
    files.removePath(`${files.cacheDirectory}/missing`),
  ).resolves.toBeUndefined();
});

testOnPlatforms(
  'rejects a removal that leaves the path',
  async ({phone, files}) => {
    phone.nativeModules.ReactNativeBlobUtil.unlink = (_path, callback) =>
      callback('Failed to delete');
    await expect(files.removePath(files.cacheDirectory)).rejects.toThrow(
      'Failed to delete',
    );
  },
);

describe.each([
  {method: 'copyFile', keepsSource: true},
  {method: 'moveFile', keepsSource: false},
])('$method', ({method, keepsSource}) => {
  const writeSource = async files => {
    const sourcePath = `${files.cacheDirectory}/source`;
    await files.writeText(sourcePath, 'new');
    return {sourcePath, targetPath: `${files.documentDirectory}/target`};
  };

  testOnPlatforms('creates the target', async ({phone, files}) => {
    const {sourcePath, targetPath} = await writeSource(files);
    await files[method](sourcePath, targetPath);
    expect(await files.readText(targetPath)).toBe('new');
    expect(await phone.fileSystem.checkExists(sourcePath)).toBe(keepsSource);
  });

  testOnPlatforms('never overwrites the target', async ({files}) => {
    const {sourcePath, targetPath} = await writeSource(files);
    await files.writeText(targetPath, 'old');
    await expect(files[method](sourcePath, targetPath)).rejects.toThrow(
      'already exists',
    );
    expect(await files.readText(targetPath)).toBe('old');
  });
});

testOnPlatforms('percent-encodes an image URI', ({files}) => {
  expect(files.getImageUri('/My Photos/#1 50%.jpg')).toBe(
    'file:///My%20Photos/%231%2050%25.jpg',
  );
});

testOnPlatforms(
  'finds a file after an update moves the document directory',
  async ({phone, files}) => {
    await files.writeText(`${files.documentDirectory}/photo.jpg`, 'swage');
    installUpdate(phone);
    const {documentDirectory, readText} = launchDevice(phone).files;
    expect(documentDirectory).not.toBe(files.documentDirectory);
    expect(await readText(`${documentDirectory}/photo.jpg`)).toBe('swage');
  },
  ['ios'],
);
