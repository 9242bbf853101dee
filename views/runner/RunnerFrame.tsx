import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, type ButtonProps} from '../../components/Button';
import {DoubleTapGuard} from '../../components/DoubleTapGuard';
import {IconButton} from '../../components/icons/IconButton';
import {ActionBar} from '../../components/layout/ActionBar';
import {contentStyles} from '../../components/layout/contentStyles';
import {Screen} from '../../components/layout/Screen';
import {WrapRow} from '../../components/layout/Stack';
import {ProgressIndicator} from '../../components/ProgressIndicator';
import {useBackInterceptor, useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {SPACING} from '../../helpers/theme';
import {useKeyboard} from '../../helpers/useKeyboard';
import {commonMessages, titleMessages} from '../../i18n/commonMessages';
import {inspectionMessages} from '../../i18n/inspectionText';
import {selectOpenItemCounts} from '../../store/inspections/draftAnswers';
import {useStoreSelector} from '../../store/hooks';
import type {InspectionRun} from './inspectionRun';
import {messages} from './messages';
import {usePageNavigation} from './usePageNavigation';

const styles = StyleSheet.create({
  header: {justifyContent: 'space-between'},
  link: {paddingHorizontal: 0},
  actions: {flexDirection: 'row', gap: SPACING.sm},
  actionBar: {flex: 1},
});

interface RunnerFrameProps {
  run: InspectionRun;
  /** Fixed at the bottom, above `actions`. */
  ratingButtons?: ReactNode;
  actions: ButtonProps[];
  children: ReactNode;
}

/** The position, progress and bottom buttons that every page shares. */
export const RunnerFrame: FC<RunnerFrameProps> = ({
  run,
  ratingButtons,
  actions,
  children,
}) => {
  const {id: inspectionId, currentItemIndex} = run.inspection;
  const {formatText} = useFormatter();
  const {openScreen, closeScreen} = useNavigation();
  const {leavePage, showPage} = usePageNavigation(run);
  const {total, unanswered} = useStoreSelector(state =>
    selectOpenItemCounts(state, inspectionId),
  );
  const {isKeyboardVisible, dismissKeyboard} = useKeyboard();
  const isFirstPage = currentItemIndex === 0;
  const isSummary = currentItemIndex === total;
  const position = formatText(messages.position, {
    number: currentItemIndex + 1,
    total,
  });

  const closeRunner = (): void => leavePage(closeScreen);
  const showPreviousPage = (): void => showPage(currentItemIndex - 1);
  useBackInterceptor(true, isFirstPage ? closeRunner : showPreviousPage);

  // The rating buttons and the keyboard together would cover the field.
  const keyboardFooter = (
    <Button
      variant="secondary"
      label={formatText(commonMessages.done)}
      onPress={dismissKeyboard}
    />
  );
  const footer = (
    <DoubleTapGuard pageIndex={currentItemIndex}>
      {ratingButtons}
      <View style={styles.actions}>
        <IconButton
          icon="arrow-left"
          label={formatText(messages.previousItem)}
          disabled={isFirstPage}
          onPress={showPreviousPage}
        />
        <View style={styles.actionBar}>
          <ActionBar actions={actions} />
        </View>
      </View>
    </DoubleTapGuard>
  );

  return (
    <Screen
      title={run.template.name}
      subtitle={run.rig.boat.name}
      footer={isKeyboardVisible ? keyboardFooter : footer}>
      <View style={contentStyles.column}>
        <WrapRow style={styles.header}>
          <Button
            variant="link"
            icon="unordered-list"
            label={isSummary ? formatText(titleMessages.allItems) : position}
            accessibilityLabel={
              isSummary
                ? undefined
                : formatText(messages.showAllItems, {position})
            }
            onPress={() =>
              leavePage(() => openScreen('RunnerItems', {inspectionId}))
            }
            style={styles.link}
          />
          <Button
            variant="link"
            label={formatText(commonMessages.finishLater)}
            onPress={closeRunner}
            style={styles.link}
          />
        </WrapRow>
        <ProgressIndicator
          label={formatText(inspectionMessages.progress)}
          fraction={(total - unanswered) / total}
        />
      </View>
      {children}
    </Screen>
  );
};
