import type {FC} from 'react';
import {useFormatter} from '../../helpers/services';
import {EmptyState} from '../EmptyState';
import {tensionMessages} from './messages';

export const NoStaysState: FC = () => {
  const {formatText} = useFormatter();
  return (
    <EmptyState
      icon="dashboard"
      title={formatText(tensionMessages.noStaysTitle)}
      text={formatText(tensionMessages.noStaysText)}
    />
  );
};
