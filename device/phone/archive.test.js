import {testOnPlatforms} from '../../testing/native/testOnPlatforms';

const writeSources = async files => {
  const {documentDirectory, cacheDirectory} = files;
  await files.createDirectory(`${documentDirectory}/photos`);
  await files.writeText(`${documentDirectory}/photos/swage.jpg`, 'swage');
  await files.writeText(`${cacheDirectory}/records.json`, '{}');
  return {
    sourcePaths: [
      `${documentDirectory}/photos`,
      `${cacheDirectory}/records.json`,
    ],
    archivePath: `${cacheDirectory}/backup.zip`,
    outputDirectory: `${cacheDirectory}/extracted`,
  };
};

const writeArchive = async ({files, archive}) => {
  const paths = await writeSources(files);
  await archive.createArchive(paths.sourcePaths, paths.archivePath);
  return paths;
};

testOnPlatforms(
  'stores files and directory contents at the root',
  async device => {
    const {archivePath} = await writeArchive(device);
    expect(await device.archive.listEntries(archivePath)).toEqual([
      {path: 'swage.jpg', isDirectory: false, byteCount: 5},
      {path: 'records.json', isDirectory: false, byteCount: 2},
    ]);
  },
);

describe.each([
  {entryPaths: undefined, expectedNames: ['swage.jpg', 'records.json']},
  {entryPaths: ['records.json'], expectedNames: ['records.json']},
])('with entryPaths $entryPaths', ({entryPaths, expectedNames}) => {
  testOnPlatforms(`extracts ${expectedNames.join(' and ')}`, async device => {
    const {archivePath, outputDirectory} = await writeArchive(device);
    await device.archive.extractArchive(archivePath, outputDirectory, {
      entryPaths,
    });
    const entries = await device.files.listDirectory(outputDirectory);
    expect(entries.map(({name}) => name)).toEqual(expectedNames);
  });
});

testOnPlatforms('rejects listing an empty file', async ({files, archive}) => {
  const path = `${files.cacheDirectory}/empty.zip`;
  await files.writeText(path, '');
  await expect(archive.listEntries(path)).rejects.toThrow(
    /no entries|invalid zip/,
  );
});

testOnPlatforms(
  'reports only its own progress to each operation',
  async ({files, archive}) => {
    const {sourcePaths, archivePath} = await writeSources(files);
    const onProgress = jest.fn();
    await Promise.all([
      archive.createArchive(sourcePaths, archivePath, {onProgress}),
      archive.createArchive(sourcePaths, `${archivePath}.other`),
    ]);
    expect(onProgress.mock.calls).toEqual([[0], [1]]);
  },
);

testOnPlatforms(
  'writes nothing more once an abort has rejected',
  async ({phone, files, archive}) => {
    const {sourcePaths, archivePath} = await writeSources(files);
    const controller = new AbortController();
    const options = {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    };
    await expect(
      archive.createArchive(sourcePaths, archivePath, options),
    ).rejects.toThrow('cancelled');
    await files.removePath(archivePath);
    await new Promise(setImmediate);
    expect(await phone.fileSystem.checkExists(archivePath)).toBe(false);
  },
);

testOnPlatforms(
  'does not start an operation that is already aborted',
  async ({phone, files, archive}) => {
    const {sourcePaths, archivePath} = await writeSources(files);
    const options = {signal: AbortSignal.abort()};
    await expect(
      archive.createArchive(sourcePaths, archivePath, options),
    ).rejects.toThrow('aborted');
    expect(await phone.fileSystem.checkExists(archivePath)).toBe(false);
  },
);
