import type {FC} from 'react';
import type {Id} from '../../domain/records/common';
import type {Component} from '../../domain/records/component';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {useColors} from '../../helpers/theme';
import {formatComponentCounts} from '../../i18n/componentCounts';
import {AttentionRow} from '../AttentionRow';
import {messages} from './messages';

interface UnknownAgeAlertProps {
  boatId: Id;
  components: readonly Component[];
}

/** Renders nothing when `components` is empty. */
export const UnknownAgeAlert: FC<UnknownAgeAlertProps> = ({
  boatId,
  components,
}) => {
  const formatter = useFormatter();
  const colors = useColors();
  const {openScreen} = useNavigation();
  if (components.length === 0) {
    return null;
  }
  return (
    <AttentionRow
      icon="question-circle"
      text={formatter.formatText(messages.unknownAge, {
        components: formatComponentCounts(formatter, components),
      })}
      colors={{tint: colors.surface, text: colors.text}}
      actionLabel={formatter.formatText(messages.setDates)}
      onPress={() => openScreen('InstallDates', {boatId})}
    />
  );
};
