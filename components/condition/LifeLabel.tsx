import type {FC} from 'react';
import type {Life} from '../../domain/age';
import {useFormatter} from '../../helpers/services';
import {useColors} from '../../helpers/theme';
import {formatLifeWithWarning} from '../../i18n/statusText';
import {Badge} from '../Badge';
import {Typography} from '../Typography';

/** Plain text until the component nears the end of its life, then a badge. */
export const LifeLabel: FC<{life: Life}> = ({life}) => {
  const colors = useColors();
  const label = formatLifeWithWarning(useFormatter(), life);
  if (life.state === 'fine' || life.state === 'unknown') {
    return <Typography variant="secondary">{label}</Typography>;
  }
  return (
    <Badge
      icon="clock-circle"
      label={label}
      colors={life.state === 'overdue' ? colors.condition.poor : undefined}
    />
  );
};
