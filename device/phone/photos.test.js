import {testOnPlatforms} from '../../testing/native/testOnPlatforms';

const readImage = async (files, {path}) =>
  JSON.parse(await files.readText(path));

describe.each(['camera', 'library'])('pickPhoto from the %s', source => {
  testOnPlatforms(
    'gives a file of at most 4096 px with no location tag',
    async ({files, photos}) => {
      const {image} = await photos.pickPhoto(source);
      expect(image).toMatchObject({width: 4096, height: 3072});
      expect(await readImage(files, image)).toEqual({
        width: 4096,
        height: 3072,
      });
    },
  );

  testOnPlatforms('reports cancellation', async ({phone, photos}) => {
    phone.user.cancels = true;
    expect(await photos.pickPhoto(source)).toEqual({status: 'cancelled'});
  });

  testOnPlatforms(
    'reports a file that was not written as unreadable',
    async ({phone, photos}) => {
      phone.fileSystem.freeByteCount = 0;
      expect(await photos.pickPhoto(source)).toEqual({status: 'unreadable'});
    },
  );

  testOnPlatforms(
    'ignores a second launch while the first is open',
    async ({photos}) => {
      const results = await Promise.all([
        photos.pickPhoto(source),
        photos.pickPhoto(source),
      ]);
      expect(results).toMatchObject([
        {status: 'picked'},
        {status: 'cancelled'},
      ]);
    },
  );
});

describe('camera access', () => {
  testOnPlatforms(
    'reports a refusal',
    async ({phone, photos}) => {
      phone.user.cameraPermission = 'blocked';
      expect(await photos.pickPhoto('camera')).toEqual({status: 'denied'});
    },
    ['ios'],
  );

  testOnPlatforms('is not needed for the library', async ({phone, photos}) => {
    phone.user.cameraPermission = 'blocked';
    expect(await photos.pickPhoto('library')).toMatchObject({status: 'picked'});
  });

  testOnPlatforms('reports a missing camera', async ({phone, photos}) => {
    phone.nativeModules.ImagePicker.launchCamera = (_options, callback) =>
      callback({errorCode: 'camera_unavailable'});
    expect(await photos.pickPhoto('camera')).toEqual({status: 'unavailable'});
  });
});

describe('resizeImage', () => {
  const resizeOriginal = async ({files, photos}, maxLongSide) => {
    const path = `${files.documentDirectory}/original #1.jpg`;
    await files.writeText(
      path,
      JSON.stringify({width: 600, height: 800, hasLocationTag: true}),
    );
    return photos.resizeImage(path, {maxLongSide, quality: 0.7});
  };

  testOnPlatforms('fits the long side and drops metadata', async device => {
    const image = await resizeOriginal(device, 400);
    expect(await readImage(device.files, image)).toEqual({
      width: 300,
      height: 400,
      quality: 70,
    });
  });

  testOnPlatforms('never enlarges', async device => {
    expect(await resizeOriginal(device, 1600)).toMatchObject({
      width: 600,
      height: 800,
    });
  });

  testOnPlatforms(
    'rejects before a native write to a full disk',
    async device => {
      device.phone.fileSystem.freeByteCount = 100_000;
      await expect(resizeOriginal(device, 400)).rejects.toThrow(
        'Resizing needs 320000 free bytes.',
      );
    },
  );
});

describe('captureView', () => {
  const VIEW_TAG = 7;
  const SIZE = {width: 1600, height: 1200};

  const getCaptureOptions = async ({phone, photos}) => {
    const captureRef = jest.spyOn(phone.nativeModules.RNViewShot, 'captureRef');
    await photos.captureView(VIEW_TAG, SIZE);
    const [, options] = captureRef.mock.lastCall;
    return options;
  };

  testOnPlatforms('gives a bare path', async ({phone, photos}) => {
    const {path} = await photos.captureView(VIEW_TAG, SIZE);
    expect(await phone.fileSystem.checkExists(path)).toBe(true);
  });

  testOnPlatforms(
    'passes the size in pixels',
    async device => {
      expect(await getCaptureOptions(device)).toMatchObject({
        format: 'jpg',
        ...SIZE,
      });
    },
    ['android'],
  );

  testOnPlatforms(
    'renders the layer at its own size',
    async device => {
      const options = await getCaptureOptions(device);
      expect(options).toMatchObject({format: 'jpg', useRenderInContext: true});
      expect(options).not.toHaveProperty('width');
    },
    ['ios'],
  );
});

testOnPlatforms('opens the system settings', async ({photos}) => {
  await photos.openSystemSettings();
  expect(require('react-native').Linking.openSettings).toHaveBeenCalled();
});
