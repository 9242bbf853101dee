import type {FC} from 'react';
import {AutosavedText} from '../../components/forms/AutosavedText';
import {AttachedPhotos} from '../../components/photos/AttachedPhotos';
import {useAddPhoto} from '../../components/photos/useAddPhoto';
import {TEXT_LIMITS} from '../../domain/records/common';
import {useFormatter} from '../../helpers/services';
import {inspectionMessages} from '../../i18n/inspectionText';
import {selectDraftAnswer} from '../../store/inspections/draftAnswers';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {saveItemNote} from '../../store/inspections/editInspection';
import {selectItemPhotos} from '../../store/photos/photos';
import type {ItemProps} from './inspectionRun';

interface ItemNotesProps extends ItemProps {
  hasDefect: boolean;
}

export const ItemNotes: FC<ItemNotesProps> = ({run, item, hasDefect}) => {
  const itemKey = {inspectionId: run.inspection.id, itemId: item.id};
  const dispatch = useStoreDispatch();
  const {formatText} = useFormatter();
  const addPhoto = useAddPhoto();
  const photos = useStoreSelector(state =>
    selectItemPhotos(state, run.inspection.id, item.id),
  );
  const savedNote = useStoreSelector(
    state => selectDraftAnswer(state, run.inspection.id, item.id)?.note,
  );
  return (
    <>
      <AutosavedText
        multiline
        label={formatText(inspectionMessages.note)}
        initialText={savedNote ?? ''}
        limit={TEXT_LIMITS.note}
        onSave={note => dispatch(saveItemNote({...itemKey, note}))}
      />
      <AttachedPhotos
        photos={photos}
        onAdd={() =>
          addPhoto({
            ...itemKey,
            boatId: run.inspection.boatId,
            isDefect: hasDefect,
          })
        }
      />
    </>
  );
};
