import type {FC} from 'react';
import {View} from 'react-native';
import {Columns} from '../../components/layout/Columns';
import {WrapRow} from '../../components/layout/Stack';
import {ListRow} from '../../components/ListRow';
import {tensionMessages} from '../../components/tension/messages';
import {ReadingChangeLabel} from '../../components/tension/ReadingChangeLabel';
import {Typography} from '../../components/Typography';
import type {Rig} from '../../domain/records/inspection';
import type {HaulOutComparisonRow} from '../../domain/tension/haulOuts';
import type {SeriesEntry} from '../../domain/tension/series';
import {useFormatter} from '../../helpers/services';
import {formatComponentName} from '../../i18n/componentNames';
import {formatTensionWithLoad} from '../../i18n/tensionText';
import {messages} from './messages';

const ReadingCell: FC<{entry?: SeriesEntry}> = ({entry}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  if (!entry) {
    return (
      <Typography variant="secondary">
        {formatText(messages.notMeasured)}
      </Typography>
    );
  }
  return (
    <View>
      <Typography>
        {formatTensionWithLoad(formatter, entry.reading, entry.load)}
      </Typography>
      {entry.reading.retuned && (
        <Typography variant="secondary">
          {formatText(tensionMessages.retuned)}
        </Typography>
      )}
    </View>
  );
};

export const ComparisonRow: FC<{row: HaulOutComparisonRow; rig: Rig}> = ({
  row: {component, earlier, later, change},
  rig,
}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const name = formatComponentName(formatter, component, rig);
  return (
    <ListRow
      title={
        component.status === 'active'
          ? name
          : formatText(messages[component.status], {name})
      }>
      <Columns>
        <ReadingCell entry={earlier} />
        <ReadingCell entry={later} />
      </Columns>
      {change && (
        <WrapRow>
          <ReadingChangeLabel change={change} isDateHidden />
        </WrapRow>
      )}
      {earlier && later && !change && (
        <Typography variant="label">
          {formatText(tensionMessages.notComparable)}
        </Typography>
      )}
    </ListRow>
  );
};
