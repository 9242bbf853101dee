import {memo, type FC, type PropsWithChildren} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import Markdown, {
  MarkdownIt,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';
import {Stack} from '../../components/layout/Stack';
import {useNavigation} from '../../helpers/navigation';
import {CORNER_RADIUS, createThemedStyles, SPACING} from '../../helpers/theme';
import {ArticleFigure} from './ArticleFigure';

// Keys are the markdown library's node types, apart from the two column styles.
const useMarkdownStyles = createThemedStyles(colors => ({
  body: {color: colors.text, fontSize: 16, gap: SPACING.md, lineHeight: 25},
  paragraph: {
    flexDirection: 'column',
    flexWrap: 'nowrap',
    alignItems: 'stretch',
    marginBottom: 0,
    marginTop: 0,
  },
  heading2: {fontSize: 18, fontWeight: '700', marginTop: SPACING.md},
  link: {color: colors.action},
  blockquote: {
    backgroundColor: colors.alertTint,
    borderLeftWidth: 0,
    borderRadius: CORNER_RADIUS,
    fontWeight: '600',
    marginLeft: 0,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
  },
  bullet_list: {gap: SPACING.sm},
  bullet_list_icon: {fontWeight: '700', marginLeft: SPACING.xs},
  ordered_list: {gap: SPACING.sm},
  ordered_list_icon: {
    fontVariant: ['tabular-nums'],
    fontWeight: '700',
    marginLeft: 0,
  },
  table: {borderWidth: 0, fontSize: 15, lineHeight: 21},
  thead: {backgroundColor: colors.surface, fontWeight: '700'},
  tr: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
  },
  termColumn: {flex: 2, padding: SPACING.sm},
  detailColumn: {flex: 3, padding: SPACING.sm},
}));

const ArticleLink: FC<PropsWithChildren<{articleId: string}>> = ({
  articleId,
  children,
}) => {
  const {openScreen} = useNavigation();
  return (
    <Text role="link" onPress={() => openScreen('Article', {articleId})}>
      {children}
    </Text>
  );
};

const renderCell: RenderFunction = (node, children, _parents, styles) => (
  <View
    key={node.key}
    style={node.index === 0 ? styles.termColumn : styles.detailColumn}>
    {children}
  </View>
);

// The default link and image rules would open a browser and fetch a URL.
const RENDER_RULES: RenderRules = {
  link: ({key, attributes}, children) => (
    <ArticleLink key={key} articleId={attributes.href}>
      {children}
    </ArticleLink>
  ),
  image: ({key, attributes}) => (
    <ArticleFigure
      key={key}
      drawingId={attributes.src}
      description={attributes.alt}
      caption={attributes.title}
    />
  ),
  heading2: ({key}, children, _parents, styles) => (
    <Text key={key} role="heading" style={styles.heading2}>
      {children}
    </Text>
  ),
  th: renderCell,
  td: renderCell,
};

// By default the library builds a parser on every render.
const parser = MarkdownIt({typographer: true});

const Section = memo(({markdown}: {markdown: string}) => (
  <Markdown
    markdownit={parser}
    rules={RENDER_RULES}
    style={useMarkdownStyles()}>
    {markdown}
  </Markdown>
));

interface ArticleBodyProps {
  markdown: string;
  /** How many sections to render. Defaults to all of them. */
  sectionCount?: number;
}

export const ArticleBody: FC<ArticleBodyProps> = ({markdown, sectionCount}) => (
  <Stack>
    {markdown
      .split(/^(?=## )/m)
      .slice(0, sectionCount)
      .map((section, index) => (
        <Section key={index} markdown={section} />
      ))}
  </Stack>
);
