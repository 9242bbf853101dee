import * as v from 'valibot';
import {INSURER_FORM_LIMITS} from '../../domain/insurerForms/insurerForm';
import {
  ITEM_TARGETS,
  MEASUREMENT_TYPES,
  RATING_SCHEMES,
  type ChecklistItem,
  type ChecklistTemplate,
  type InsurerForm,
  type InsurerWording,
} from '../../domain/records/checklist';
import {MATERIALS} from '../../domain/records/component';
import type {ChecklistSnapshot} from '../../domain/records/inspection';
import {
  boatRecordFields,
  createObjectSchema,
  idSchema,
  noteSchema,
  timestampSchema,
  titleSchema,
  type FieldSchemas,
} from './commonSchemas';

const itemSchema = createObjectSchema<ChecklistItem>({
  id: idSchema,
  section: titleSchema,
  number: v.optional(titleSchema),
  title: noteSchema,
  lookFor: noteSchema,
  howTo: noteSchema,
  failure: noteSchema,
  appliesTo: v.array(v.picklist(ITEM_TARGETS)),
  materials: v.optional(v.array(v.picklist(MATERIALS))),
  measurement: v.optional(v.picklist(MEASUREMENT_TYPES)),
  safetyNote: v.optional(noteSchema),
  articleId: v.optional(idSchema),
});

const insurerWordingSchema = createObjectSchema<InsurerWording>({
  insurerName: v.optional(titleSchema),
  ratingLabels: createObjectSchema<InsurerWording['ratingLabels']>({
    pass: titleSchema,
    attention: titleSchema,
    fail: titleSchema,
  }),
  declaration: noteSchema,
});

const templateFields: FieldSchemas<ChecklistTemplate> = {
  id: idSchema,
  name: titleSchema,
  ratingScheme: v.picklist(RATING_SCHEMES),
  purpose: noteSchema,
  tools: v.array(titleSchema),
  items: v.pipe(
    v.array(itemSchema),
    v.maxLength(INSURER_FORM_LIMITS.itemCount),
    v.check(items => new Set(items.map(({id}) => id)).size === items.length),
  ),
  insurerWording: v.optional(insurerWordingSchema),
};

export const checklistSnapshotSchema = createObjectSchema<ChecklistSnapshot>({
  ...boatRecordFields,
  template: createObjectSchema<ChecklistTemplate>(templateFields),
});

export const insurerFormSchema = createObjectSchema<InsurerForm>({
  ...templateFields,
  insurerWording: insurerWordingSchema,
  updatedAt: timestampSchema,
});
