import type {FC} from 'react';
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

const GUIDANCE_FIELDS = ['lookFor', 'howTo', 'failure'] as const;

/** An owner's insurer form has no guidance, so empty fields are left out. */
export const ItemGuidance: FC<{item: ChecklistItem}> = ({item}) => {
  const {formatText} = useFormatter();
  const {openScreen} = useNavigation();
  const colors = useColors();
  const article = item.articleId ? findArticle(item.articleId) : undefined;
  return (
    <>
      {GUIDANCE_FIELDS.filter(field => item[field] !== '').map(field => (
        <Stack key={field} gap="none">
          <Typography variant="strong" role="heading">
            {formatText(messages[field])}
          </Typography>
          <Typography>{item[field]}</Typography>
        </Stack>
      ))}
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
