import {useState, type FC} from 'react';
import {View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {SearchControl} from '../../components/forms/SearchControl';
import {contentStyles} from '../../components/layout/contentStyles';
import {PageScroll} from '../../components/layout/PageScroll';
import {PageSection} from '../../components/layout/PageSection';
import {TabScreen} from '../../components/layout/TabScreen';
import {ListRow} from '../../components/ListRow';
import {searchArticles} from '../../content/articles';
import {groupByKey} from '../../domain/collections';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {messages, topicMessages} from './messages';

export const Learn: FC = () => {
  const {formatText} = useFormatter();
  const {openScreen} = useNavigation();
  const [query, setQuery] = useState('');
  const articlesByTopic = groupByKey(searchArticles(query), ({topic}) => topic);

  return (
    <TabScreen tab="Learn">
      <View style={contentStyles.column}>
        <SearchControl
          label={formatText(messages.search)}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <PageScroll>
        {[...articlesByTopic].map(([topic, articles]) => (
          <PageSection key={topic} title={formatText(topicMessages[topic])}>
            {articles.map(({id, title, summary}) => (
              <ListRow
                key={id}
                title={title}
                description={summary}
                onPress={() => openScreen('Article', {articleId: id})}
              />
            ))}
          </PageSection>
        ))}
        {articlesByTopic.size === 0 && (
          <EmptyState
            icon="read"
            title={formatText(messages.noMatchTitle)}
            text={formatText(messages.noMatchText)}
            action={{
              label: formatText(messages.showAll),
              variant: 'secondary',
              onPress: () => setQuery(''),
            }}
          />
        )}
      </PageScroll>
    </TabScreen>
  );
};
