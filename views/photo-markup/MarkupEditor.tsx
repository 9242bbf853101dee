import {useField} from 'formik';
import type {FC} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {TextControl} from '../../components/forms/TextControl';
import {TextField} from '../../components/forms/TextField';
import {contentStyles} from '../../components/layout/contentStyles';
import {photoMessages} from '../../components/photos/messages';
import {Typography} from '../../components/Typography';
import {
  commitDraftText,
  listMarks,
  undoLastMark,
  type Markup,
  type Pen,
} from '../../domain/photos/markup';
import type {StoredImage} from '../../domain/records/photo';
import {useFormatter} from '../../helpers/services';
import {createThemedStyles, SPACING} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import {MarkupCanvas} from './MarkupCanvas';
import {MarkupToolbar} from './MarkupToolbar';
import {messages} from './messages';

const useThemedStyles = createThemedStyles(colors => ({
  // It shrinks to nothing before the keyboard can hide a field.
  drawingArea: {flex: 1, overflow: 'hidden'},
  hint: {
    backgroundColor: colors.topBar,
    color: colors.onTopBar,
    padding: SPACING.xs,
    textAlign: 'center',
  },
  fieldRow: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    paddingVertical: SPACING.sm,
  },
  field: {flex: 1},
}));

interface MarkupEditorProps {
  image: StoredImage;
  pen: Pen;
  canEditCaption: boolean;
  onPenChange: (pen: Pen) => void;
}

/** Edits the form's `markup` and `caption`. */
export const MarkupEditor: FC<MarkupEditorProps> = ({
  image,
  pen,
  canEditCaption,
  onPenChange,
}) => {
  const styles = useThemedStyles();
  const {formatText} = useFormatter();
  const [{value: markup}, , {setValue: setMarkup}] = useField<Markup>('markup');
  const [, {error: captionError}] = useField<string>('caption');
  const isTextTool = pen.tool === 'text';
  // One field at a time leaves room for the photo above the keyboard.
  const isCaptionVisible = canEditCaption && (!isTextTool || !!captionError);

  const commitText = (): void => {
    setMarkup(commitDraftText(markup, pen.color));
  };

  const changePen = (nextPen: Pen): void => {
    if (nextPen.tool !== pen.tool) {
      commitText();
    }
    onPenChange(nextPen);
  };

  return (
    <>
      <View style={styles.drawingArea}>
        <MarkupToolbar
          pen={pen}
          canUndo={listMarks(markup, pen.color).length > 0}
          onPenChange={changePen}
          onUndo={() => setMarkup(undoLastMark(markup))}
        />
        <MarkupCanvas
          image={image}
          markup={markup}
          pen={pen}
          onChange={setMarkup}
        />
        <Typography variant="secondary" style={styles.hint}>
          {formatText(messages[`${pen.tool}Hint`])}
        </Typography>
      </View>
      {isTextTool && (
        <View style={[contentStyles.column, styles.fieldRow]}>
          <View style={styles.field}>
            <TextControl
              autoFocus
              label={formatText(messages.draftText)}
              returnKeyType="done"
              value={markup.draftText}
              onChangeText={draftText => setMarkup({...markup, draftText})}
            />
          </View>
          <Button
            variant="link"
            label={formatText(commonMessages.done)}
            disabled={markup.draftText === ''}
            onPress={commitText}
          />
        </View>
      )}
      {isCaptionVisible && (
        <View style={[contentStyles.column, styles.fieldRow]}>
          <View style={styles.field}>
            <TextField
              name="caption"
              label={formatText(photoMessages.caption)}
              returnKeyType="done"
            />
          </View>
        </View>
      )}
    </>
  );
};
