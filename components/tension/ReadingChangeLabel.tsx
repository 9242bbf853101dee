import type {FC} from 'react';
import type {ReadingChange} from '../../domain/records/tension';
import {useFormatter} from '../../helpers/services';
import {
  formatChange,
  formatFlag,
  formatSincePrevious,
} from '../../i18n/tensionText';
import {Badge} from '../Badge';
import {Typography} from '../Typography';

interface ReadingChangeLabelProps {
  change: ReadingChange;
  /** Set when the earlier reading's date is shown nearby. */
  isDateHidden?: boolean;
}

export const ReadingChangeLabel: FC<ReadingChangeLabelProps> = ({
  change,
  isDateHidden,
}) => {
  const formatter = useFormatter();
  return (
    <>
      <Typography variant="label">
        {isDateHidden
          ? formatChange(formatter, change)
          : formatSincePrevious(formatter, change)}
      </Typography>
      {change.isFlagged && <Badge icon="flag" label={formatFlag(formatter)} />}
    </>
  );
};
