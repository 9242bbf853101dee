import type {FC, ReactElement} from 'react';
import {StyleSheet, type ListRenderItemInfo} from 'react-native';
import {Button} from '../../components/Button';
import {PageList} from '../../components/layout/PageList';
import {Screen} from '../../components/layout/Screen';
import {ListRow} from '../../components/ListRow';
import {RatingBadge} from '../../components/ratings/RatingBadge';
import {Typography} from '../../components/Typography';
import type {ScreenParams} from '../../device/ports/screens';
import {getNumberedTitle} from '../../domain/itemTitle';
import type {ChecklistItem} from '../../domain/records/checklist';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {SPACING} from '../../helpers/theme';
import {titleMessages} from '../../i18n/commonMessages';
import {selectInspectionTemplate} from '../../store/inspections/checklistSnapshots';
import {selectOpenAnswers} from '../../store/inspections/draftAnswers';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {goToItem} from '../../store/inspections/editInspection';
import {selectOpenInspection} from '../../store/inspections/openInspections';
import {messages} from './messages';
import {useInitialScroll} from './useInitialScroll';

/** The rows that show above the current item when the list opens. */
const PRECEDING_ROW_COUNT = 2;

const styles = StyleSheet.create({laterSection: {marginTop: SPACING.xl}});

/** The runner's jump list. */
export const RunnerItems: FC<ScreenParams['RunnerItems']> = ({
  inspectionId,
}) => {
  const dispatch = useStoreDispatch();
  const {formatText} = useFormatter();
  const {closeScreen} = useNavigation();
  const template = useStoreSelector(state =>
    selectInspectionTemplate(state, inspectionId),
  );
  const answers = useStoreSelector(state =>
    selectOpenAnswers(state, inspectionId),
  );
  const currentItemIndex = useStoreSelector(
    state => selectOpenInspection(state, inspectionId)?.currentItemIndex ?? 0,
  );
  const items = template?.items ?? [];
  const isOnSummary = currentItemIndex === items.length;
  const scrollProps = useInitialScroll<ChecklistItem>(
    isOnSummary ? 0 : Math.max(0, currentItemIndex - PRECEDING_ROW_COUNT),
  );

  const showPage = async (itemIndex: number): Promise<void> => {
    dispatch(goToItem(inspectionId, itemIndex));
    await closeScreen();
  };

  const renderItem = ({
    item,
    index,
  }: ListRenderItemInfo<ChecklistItem>): ReactElement => {
    const answer = answers.find(({itemId}) => itemId === item.id);
    const startsSection =
      item.section !== '' && item.section !== items[index - 1]?.section;
    const title = item.number
      ? getNumberedTitle(item)
      : formatText(messages.numberedTitle, {
          number: index + 1,
          title: item.title,
        });
    return (
      <>
        {startsSection && (
          <Typography
            variant="heading"
            style={index > 0 && styles.laterSection}>
            {item.section}
          </Typography>
        )}
        <ListRow
          title={title}
          description={
            index === currentItemIndex
              ? formatText(messages.current)
              : undefined
          }
          trailing={
            answer && <RatingBadge rating={answer.rating} template={template} />
          }
          onPress={() => showPage(index)}
        />
      </>
    );
  };

  return (
    <Screen
      title={formatText(titleMessages.allItems)}
      subtitle={template?.name}
      footer={
        <Button
          variant="secondary"
          label={formatText(messages.goToSummary)}
          onPress={() => showPage(items.length)}
        />
      }>
      <PageList {...scrollProps} data={items} renderItem={renderItem} />
    </Screen>
  );
};
