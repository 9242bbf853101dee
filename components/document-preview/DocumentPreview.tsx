import {memo, useMemo, type FC, type ReactNode} from 'react';
import {View, type ListRenderItem} from 'react-native';
import type {PrintableDocument} from '../../documents/model';
import {createThemedStyles, SPACING} from '../../helpers/theme';
import {PageList} from '../layout/PageList';
import {Stack} from '../layout/Stack';
import {Typography} from '../Typography';
import {listPreviewItems, type PreviewItem} from './previewItems';
import {PreviewItemView} from './PreviewItemView';

// The first items are tall: these fill a phone's screen.
const INITIAL_ITEM_COUNT = 3;

const useThemedStyles = createThemedStyles(colors => ({
  titles: {
    borderBottomColor: colors.text,
    borderBottomWidth: 3,
    paddingBottom: SPACING.sm,
  },
}));

const MemoizedItemView = memo(PreviewItemView);

const renderItem: ListRenderItem<PreviewItem> = ({item}) => (
  <MemoizedItemView item={item} />
);

export interface DocumentPreviewProps {
  document: PrintableDocument;
  /** Screen-only content above the document. It is not exported. */
  children?: ReactNode;
}

export const DocumentPreview: FC<DocumentPreviewProps> = ({
  document: {title, boatName, subtitle, blocks},
  children,
}) => {
  const styles = useThemedStyles();
  const items = useMemo(() => listPreviewItems(blocks), [blocks]);
  return (
    <PageList
      testID="document-preview"
      data={items}
      renderItem={renderItem}
      initialNumToRender={INITIAL_ITEM_COUNT}
      ListHeaderComponent={
        <Stack gap="lg">
          {children}
          <View style={styles.titles}>
            <Typography variant="title">{title}</Typography>
            <Typography variant="strong">{boatName}</Typography>
            <Typography variant="secondary">{subtitle}</Typography>
          </View>
        </Stack>
      }
    />
  );
};
