import {
  Component,
  type FC,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Button} from '../components/Button';
import {EmptyState} from '../components/EmptyState';
import {PageScroll} from '../components/layout/PageScroll';
import {useNavigation} from '../helpers/navigation';
import {useFormatter} from '../helpers/services';
import {createThemedStyles} from '../helpers/theme';
import {commonMessages} from '../i18n/commonMessages';
import {messages} from './messages';

const useThemedStyles = createThemedStyles(colors => ({
  screen: {backgroundColor: colors.background, flex: 1},
}));

interface BoundaryProps {
  /** A sheet has no top bar, so its fallback needs a Close button. */
  isSheet: boolean;
}

const CrashFallback: FC<BoundaryProps & {onRetry: () => void}> = ({
  isSheet,
  onRetry,
}) => {
  const styles = useThemedStyles();
  const {formatText} = useFormatter();
  const {openScreen, closeScreen} = useNavigation();
  return (
    <SafeAreaView style={styles.screen}>
      <PageScroll>
        <EmptyState
          icon="tool"
          title={formatText(messages.crashTitle)}
          text={formatText(messages.crashText)}
          action={{label: formatText(commonMessages.retry), onPress: onRetry}}
        />
        <Button
          variant="secondary"
          label={formatText(commonMessages.exportBackup)}
          onPress={() => openScreen('BackupExport', {})}
        />
        {isSheet && (
          <Button
            variant="link"
            label={formatText(commonMessages.close)}
            onPress={closeScreen}
          />
        )}
      </PageScroll>
    </SafeAreaView>
  );
};

/** Confines a render error to one screen. */
export class ScreenErrorBoundary extends Component<
  PropsWithChildren<BoundaryProps>,
  {hasError: boolean}
> {
  state = {hasError: false};

  static getDerivedStateFromError(): {hasError: boolean} {
    return {hasError: true};
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <CrashFallback
        isSheet={this.props.isSheet}
        onRetry={() => this.setState({hasError: false})}
      />
    );
  }
}
