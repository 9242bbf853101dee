import {useState, type FC} from 'react';
import {View} from 'react-native';
import {createOptions} from '../../components/forms/option';
import {BoatTabScreen} from '../../components/layout/BoatTabScreen';
import {contentStyles} from '../../components/layout/contentStyles';
import {SegmentedTabs} from '../../components/SegmentedTabs';
import {TensionTrends} from '../../components/tension/TensionTrends';
import type {Id} from '../../domain/records/common';
import {useFormatter} from '../../helpers/services';
import {InspectionList} from './InspectionList';
import {messages} from './messages';

const VIEW_NAMES = ['inspections', 'trends'] as const;
type ViewName = (typeof VIEW_NAMES)[number];

const HistoryContent: FC<{boatId: Id}> = ({boatId}) => {
  const formatter = useFormatter();
  const [viewName, setViewName] = useState<ViewName>('inspections');
  return (
    <>
      <View style={contentStyles.column}>
        <SegmentedTabs
          options={createOptions(formatter, VIEW_NAMES, messages)}
          value={viewName}
          onChange={setViewName}
        />
      </View>
      {viewName === 'inspections' ? (
        <InspectionList boatId={boatId} />
      ) : (
        <TensionTrends boatId={boatId} />
      )}
    </>
  );
};

export const History: FC = () => (
  <BoatTabScreen tab="History" Content={HistoryContent} />
);
