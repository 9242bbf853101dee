/** Where `createTestPhoto` draws its vertical hairline, as a fraction of the width. */
const HAIRLINE_X = 0.8;

// An APP1 segment with one tag: orientation 6, "rotate 90 degrees clockwise".
const EXIF_ROTATION_SEGMENT = Buffer.from(
  'ffe10022457869660000' +
    '4d4d002a00000008' +
    '0001011200030000000100060000' +
    '00000000',
  'hex',
);

/**
 * A gray JPEG that is blue at the top left and green at the bottom right, with
 * a black hairline that is 1 px wide at 2,000 px. The size is the upright one.
 */
const createTestPhoto = async (
  page,
  {width = 1600, height = 1200, isRotated = false} = {},
) => {
  const dataUrl = await page.evaluate(
    photo => {
      const canvas = document.createElement('canvas');
      canvas.width = photo.isRotated ? photo.height : photo.width;
      canvas.height = photo.isRotated ? photo.width : photo.height;
      const context = canvas.getContext('2d');
      if (photo.isRotated) {
        context.translate(0, photo.width);
        context.rotate(-Math.PI / 2);
      }
      context.scale(photo.width, photo.height);
      const fillRect = (color, ...rect) => {
        context.fillStyle = color;
        context.fillRect(...rect);
      };
      const hairlineWidth = Math.max(
        1,
        photo.width / 2000,
        photo.height / 2000,
      );
      fillRect('#c8c8c8', 0, 0, 1, 1);
      fillRect('#0000ff', 0, 0, 0.1, 0.1);
      fillRect('#00ff00', 0.9, 0.9, 0.1, 0.1);
      fillRect('#000000', photo.hairlineX, 0, hairlineWidth / photo.width, 1);
      return canvas.toDataURL('image/jpeg', 0.95);
    },
    {width, height, isRotated, hairlineX: HAIRLINE_X},
  );
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  const buffer = isRotated
    ? Buffer.concat([
        jpeg.subarray(0, 2),
        EXIF_ROTATION_SEGMENT,
        jpeg.subarray(2),
      ])
    : jpeg;
  return {name: 'photo.jpg', mimeType: 'image/jpeg', buffer};
};

const NAMED_COLORS = {
  gray: [200, 200, 200],
  blue: [0, 0, 255],
  green: [0, 255, 0],
  red: [255, 31, 31],
  yellow: [255, 230, 0],
};
const COLOR_TOLERANCE = 50;

const getColorName = rgb =>
  Object.keys(NAMED_COLORS).find(name =>
    NAMED_COLORS[name].every(
      (value, channel) => Math.abs(value - rgb[channel]) <= COLOR_TOLERANCE,
    ),
  ) ?? `rgb(${rgb})`;

/** Decodes an image in the browser. Positions are fractions of its size. */
const decodeImage = async (page, buffer) => {
  const contextHandle = await page.evaluateHandle(async base64 => {
    const response = await fetch(`data:image/jpeg;base64,${base64}`);
    const bitmap = await createImageBitmap(await response.blob());
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext(
      '2d',
    );
    context.drawImage(bitmap, 0, 0);
    return context;
  }, buffer.toString('base64'));
  const size = await contextHandle.evaluate(({canvas}) => ({
    width: canvas.width,
    height: canvas.height,
  }));

  /** Resolves to the `[red, green, blue]` of each pixel in the row. */
  const readRow = async y => {
    const bytes = await contextHandle.evaluate(
      (context, rowIndex) => [
        ...context.getImageData(0, rowIndex, context.canvas.width, 1).data,
      ],
      Math.round(y * (size.height - 1)),
    );
    return Array.from({length: size.width}, (_, index) =>
      bytes.slice(index * 4, index * 4 + 3),
    );
  };
  const readColorName = async (x, y) =>
    getColorName((await readRow(y))[Math.round(x * (size.width - 1))]);

  return {size, readRow, readColorName};
};

module.exports = {HAIRLINE_X, createTestPhoto, decodeImage, getColorName};
