import type {FC} from 'react';
import {PageScroll} from '../../components/layout/PageScroll';
import {PageSection} from '../../components/layout/PageSection';
import {Screen} from '../../components/layout/Screen';
import {Typography} from '../../components/Typography';
import {findArticle} from '../../content/articles';
import type {ScreenParams} from '../../device/ports/screens';
import {useFormatter} from '../../helpers/services';
import {useIsInitialRender} from '../../helpers/useIsInitialRender';
import {ArticleBody} from './ArticleBody';
import {ArticleReferences} from './ArticleReferences';
import {messages} from './messages';

const INITIAL_SECTION_COUNT = 2;

export const Article: FC<ScreenParams['Article']> = ({articleId}) => {
  const {formatText} = useFormatter();
  const article = findArticle(articleId);
  const isInitialRender = useIsInitialRender();
  return (
    <Screen title={formatText(messages.title)}>
      {article && (
        <PageScroll>
          <Typography variant="title">{article.title}</Typography>
          <ArticleBody
            markdown={article.body}
            sectionCount={isInitialRender ? INITIAL_SECTION_COUNT : undefined}
          />
          {!isInitialRender && (
            <>
              <PageSection title={formatText(messages.sources)} gap="sm">
                <Typography variant="secondary">
                  {article.sources.join('\n')}
                </Typography>
                <Typography variant="secondary">
                  {formatText(messages.caveat)}
                </Typography>
              </PageSection>
              <ArticleReferences articleId={articleId} />
            </>
          )}
        </PageScroll>
      )}
    </Screen>
  );
};
