import type {FC} from 'react';
import {View} from 'react-native';
import {useFormatter} from '../../helpers/services';
import {createThemedStyles, SPACING} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {retrySave, selectHasUnsavedChanges} from '../../store/runtime';
import {Button} from '../Button';
import {Typography} from '../Typography';
import {messages} from './messages';

const useThemedStyles = createThemedStyles(colors => ({
  banner: {
    alignItems: 'center',
    backgroundColor: colors.alertTint,
    flexDirection: 'row',
    paddingLeft: SPACING.lg,
  },
  text: {color: colors.alert, flex: 1, paddingVertical: SPACING.sm},
}));

export const NotSavedBanner: FC = () => {
  const styles = useThemedStyles();
  const {formatText} = useFormatter();
  const dispatch = useStoreDispatch();
  const hasUnsavedChanges = useStoreSelector(selectHasUnsavedChanges);
  if (!hasUnsavedChanges) {
    return null;
  }
  return (
    <View role="alert" style={styles.banner}>
      <Typography variant="label" style={styles.text}>
        {formatText(messages.notSaved)}
      </Typography>
      <Button
        variant="link"
        label={formatText(commonMessages.retry)}
        onPress={() => dispatch(retrySave())}
      />
    </View>
  );
};
