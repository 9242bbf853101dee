import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {CONDITION_ICONS} from '../../components/condition/ConditionBadge';
import {Icon} from '../../components/icons/Icon';
import {Stack} from '../../components/layout/Stack';
import {ListRow} from '../../components/ListRow';
import {Typography} from '../../components/Typography';
import {findArticle} from '../../content/articles';
import type {ChecklistItem} from '../../domain/records/checklist';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {useColors} from '../../helpers/theme';
import {messages} from './messages';

const styles = StyleSheet.create({
  line: {flexDirection: 'row'},
  icon: {paddingTop: 2},
  text: {flex: 1},
});

/** The first line describes an amber rating, and the second a red one. */
const FailureLines: FC<{text: string}> = ({text}) => {
  const colors = useColors();
  return text.split('\n').map((line, index) => {
    const condition = index === 0 ? 'fair' : 'poor';
    return (
      <Stack key={line} gap="sm" style={styles.line}>
        <View style={styles.icon}>
          <Icon
            name={CONDITION_ICONS[condition]}
            size={18}
            color={colors.condition[condition].solid}
          />
        </View>
        <Typography style={styles.text}>{line}</Typography>
      </Stack>
    );
  });
};

interface GuidanceSectionProps {
  item: ChecklistItem;
  field: 'lookFor' | 'howTo' | 'failure';
}

/** An owner's insurer form has no guidance, so an empty field is left out. */
export const GuidanceSection: FC<GuidanceSectionProps> = ({item, field}) => {
  const {formatText} = useFormatter();
  if (item[field] === '') {
    return null;
  }
  return (
    <Stack gap="xs">
      <Typography variant="strong" role="heading">
        {formatText(messages[field])}
      </Typography>
      {field === 'failure' ? (
        <FailureLines text={item.failure} />
      ) : (
        <Typography>{item[field]}</Typography>
      )}
    </Stack>
  );
};

/** A measuring item's `howTo` is shown by `ItemMeasurements`, above its fields. */
export const ItemGuidance: FC<{item: ChecklistItem}> = ({item}) => {
  const {formatText} = useFormatter();
  const {openScreen} = useNavigation();
  const colors = useColors();
  const article = item.articleId ? findArticle(item.articleId) : undefined;
  return (
    <>
      <GuidanceSection item={item} field="lookFor" />
      {!item.measurement && <GuidanceSection item={item} field="howTo" />}
      <GuidanceSection item={item} field="failure" />
      {article && (
        <ListRow
          leading={<Icon name="read" color={colors.action} />}
          title={formatText(messages.readArticle)}
          description={article.title}
          onPress={() => openScreen('Article', {articleId: article.id})}
        />
      )}
    </>
  );
};
