import type {FC} from 'react';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {useColors} from '../../helpers/theme';
import {AttentionRow} from '../AttentionRow';
import {messages} from './messages';

/** Renders nothing when `count` is 0. */
export const PendingDefectsAlert: FC<{count: number}> = ({count}) => {
  const {formatText} = useFormatter();
  const colors = useColors();
  const {openTab} = useNavigation();
  if (count === 0) {
    return null;
  }
  return (
    <AttentionRow
      icon="exclamation-circle"
      text={formatText(messages.pendingCount, {count})}
      colors={{tint: colors.alertTint, text: colors.alert}}
      onPress={() => openTab('Inspect')}
    />
  );
};
