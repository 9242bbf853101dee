import type {FC} from 'react';
import {PageSection} from '../../components/layout/PageSection';
import {ListRow} from '../../components/ListRow';
import {Typography} from '../../components/Typography';
import {listArticleReferences} from '../../content/checklists/articleReferences';
import type {Id} from '../../domain/records/common';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {useColors} from '../../helpers/theme';
import {selectInspectionTemplate} from '../../store/inspections/checklistSnapshots';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {goToItem} from '../../store/inspections/editInspection';
import {selectBoatOpenInspection} from '../../store/inspections/openInspections';
import {selectCurrentBoat} from '../../store/rig/rig';
import type {RootState} from '../../store/types';
import {messages} from './messages';

const selectOpenInspectionId = (state: RootState): Id | undefined => {
  const boat = selectCurrentBoat(state);
  return boat && selectBoatOpenInspection(state, boat.id)?.id;
};

/** The items that link to the article. Those in the open inspection link back. */
export const ArticleReferences: FC<{articleId: string}> = ({articleId}) => {
  const {formatText} = useFormatter();
  const {openScreen, openTab} = useNavigation();
  const colors = useColors();
  const dispatch = useStoreDispatch();
  const inspectionId = useStoreSelector(selectOpenInspectionId);
  const openItems = useStoreSelector(state =>
    inspectionId
      ? selectInspectionTemplate(state, inspectionId)?.items
      : undefined,
  );
  const references = listArticleReferences(articleId);

  const openItem = async (itemIndex: number): Promise<void> => {
    if (inspectionId) {
      dispatch(goToItem(inspectionId, itemIndex));
      // Closes a runner under this page, so that two are never stacked.
      await openTab('Inspect');
      await openScreen('Runner', {inspectionId});
    }
  };

  if (references.length === 0) {
    return null;
  }
  return (
    <PageSection
      title={formatText(messages.references)}
      action={{
        label: formatText(messages.openChecklists),
        onPress: () => openTab('Inspect'),
      }}>
      {references.map(({itemId, title, occurrences}) => {
        const itemIndex = openItems?.findIndex(({id}) => id === itemId) ?? -1;
        const isOpen = itemIndex >= 0;
        return (
          <ListRow
            key={itemId}
            title={title}
            description={occurrences
              .map(occurrence => formatText(messages.occurrence, occurrence))
              .join('\n')}
            onPress={isOpen ? () => openItem(itemIndex) : undefined}>
            {isOpen && (
              <Typography variant="label" color={colors.action}>
                {formatText(messages.inOpenInspection)}
              </Typography>
            )}
          </ListRow>
        );
      })}
    </PageSection>
  );
};
