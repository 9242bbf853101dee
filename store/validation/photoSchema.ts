import * as v from 'valibot';
import type {MarkedCopy, Photo, StoredImage} from '../../domain/records/photo';
import {
  boatRecordFields,
  createObjectSchema,
  idSchema,
  nonNegativeSchema,
  timestampSchema,
  titleSchema,
  type FieldSchemas,
} from './commonSchemas';

/** A file name is appended to a directory path, so it must be one segment. */
const fileNameSchema = v.pipe(
  v.string(),
  v.regex(/^[A-Za-z0-9][\w.-]{0,119}$/),
);

const pixelCountSchema = v.pipe(nonNegativeSchema, v.minValue(1));

const imageFields: FieldSchemas<StoredImage> = {
  fileName: fileNameSchema,
  thumbnailFileName: fileNameSchema,
  width: pixelCountSchema,
  height: pixelCountSchema,
};

export const photoSchema = createObjectSchema<Photo>({
  ...boatRecordFields,
  componentId: v.optional(idSchema),
  inspectionId: v.optional(idSchema),
  itemId: v.optional(idSchema),
  caption: titleSchema,
  takenAt: timestampSchema,
  original: createObjectSchema<StoredImage>(imageFields),
  markedCopies: v.array(
    createObjectSchema<MarkedCopy>({
      ...imageFields,
      createdAt: timestampSchema,
      isAfterCompletion: v.boolean(),
    }),
  ),
});
