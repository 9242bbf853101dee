export interface Size {
  width: number;
  height: number;
}

const FLATTENED_LONG_SIDE_PIXELS = 2000;

/** The largest size with the shape of `size` that fits inside `bounds`. */
export const fitSize = (size: Size, bounds: Size): Size => {
  const scale = Math.min(
    bounds.width / size.width,
    bounds.height / size.height,
  );
  return {width: size.width * scale, height: size.height * scale};
};

/** The pixel size of a marked copy. A small original is not enlarged. */
export const getFlattenedSize = (original: Size): Size => {
  const longSide = Math.min(
    FLATTENED_LONG_SIDE_PIXELS,
    Math.max(original.width, original.height),
  );
  const {width, height} = fitSize(original, {
    width: longSide,
    height: longSide,
  });
  return {
    width: Math.max(1, Math.round(width)),
    height: Math.max(1, Math.round(height)),
  };
};
