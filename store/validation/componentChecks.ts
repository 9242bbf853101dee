import {getDraftId} from '../../domain/records/inspection';
import type {Id, Table} from '../../domain/records/common';
import type {Component} from '../../domain/records/component';
import type {Database} from '../../domain/records/database';
import {listPhotoFileNames} from '../../domain/records/photo';
import type {RecordOf} from '../../domain/tables';
import {isOwned, type FieldChecks, type ReferenceChecks} from './references';

/** Ids on a chain of replacements that has a start. Any other is on a cycle. */
const collectAcyclicIds = (components: Table<Component>): Set<Id> => {
  const ids = new Set<Id>();
  for (const first of Object.values(components)) {
    let id = first.replacesId === undefined ? first.id : undefined;
    while (id !== undefined && !ids.has(id)) {
      ids.add(id);
      id = components[id]?.replacedById;
    }
  }
  return ids;
};

/** Checks for components, and for the readings and photos attached to them. */
export const createComponentChecks = (database: Database): ReferenceChecks => {
  const {masts, components} = database;
  const acyclicIds = collectAcyclicIds(components);
  const photoIdsByFileName = new Map(
    Object.values(database.photos).flatMap(photo =>
      listPhotoFileNames(photo).map(name => [name, photo.id] as const),
    ),
  );

  const checkAttachment = (
    record: RecordOf<'photos' | 'tensionReadings'>,
  ): FieldChecks => ({
    componentId: isOwned(record, components, record.componentId),
    inspectionId:
      isOwned(record, database.inspections, record.inspectionId) ||
      isOwned(record, database.openInspections, record.inspectionId),
  });

  return {
    components: component => {
      const {id, stayId, replacesId, replacedById} = component;
      return {
        mastId: isOwned(component, masts, component.mastId),
        stayId:
          isOwned(component, components, stayId) &&
          (!stayId || !components[stayId]?.stayId),
        replacesId:
          isOwned(component, components, replacesId) &&
          (!replacesId || components[replacesId]?.replacedById === id) &&
          acyclicIds.has(id),
        replacedById:
          !replacedById || components[replacedById]?.replacesId === id,
      };
    },
    tensionDrafts: draft => ({
      id:
        draft.id ===
        ('itemId' in draft
          ? getDraftId(draft.inspectionId, draft.itemId)
          : draft.boatId),
      inspectionId:
        !('itemId' in draft) ||
        isOwned(draft, database.openInspections, draft.inspectionId),
      textByComponentId: Object.keys(draft.textByComponentId).every(id =>
        isOwned(draft, components, id),
      ),
    }),
    tensionReadings: checkAttachment,
    photos: photo => ({
      ...checkAttachment(photo),
      // Deleting one of two photos that share a file would break the other.
      fileName: listPhotoFileNames(photo).every(
        name => photoIdsByFileName.get(name) === photo.id,
      ),
    }),
  };
};
