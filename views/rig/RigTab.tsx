import {useMemo, useState, type FC, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {BackupReminder} from '../../components/backup/BackupReminder';
import {ComponentRow} from '../../components/condition/ComponentRow';
import {createOptions} from '../../components/forms/option';
import {BoatTabScreen} from '../../components/layout/BoatTabScreen';
import {PageList} from '../../components/layout/PageList';
import {SegmentedTabs} from '../../components/SegmentedTabs';
import {Typography} from '../../components/Typography';
import type {Id} from '../../domain/records/common';
import {useFormatter} from '../../helpers/services';
import {SPACING} from '../../helpers/theme';
import {useOpenComponent} from '../../helpers/useOpenComponent';
import {selectOpenFindings} from '../../store/findings';
import {useStoreSelector} from '../../store/hooks';
import {selectRig} from '../../store/rig';
import {selectComponentStatuses} from '../../store/rigStatus';
import {BoatDiagram} from './BoatDiagram';
import {FindingRow} from './FindingRow';
import {createListRows, DIAGRAM_ROWS, type RigRow} from './listRows';
import {messages} from './messages';
import {RigOverview} from './RigOverview';

const VIEW_MODES = ['diagram', 'list'] as const;
/** The rows that fit under the overview on a phone. */
const INITIAL_ROW_COUNT = 5;

const styles = StyleSheet.create({
  heading: {paddingTop: SPACING.lg},
  fitting: {paddingLeft: SPACING.xl},
});

const RigContent: FC<{boatId: Id}> = ({boatId}) => {
  const formatter = useFormatter();
  const openComponent = useOpenComponent();
  const [viewMode, setViewMode] =
    useState<(typeof VIEW_MODES)[number]>('diagram');
  const rig = useStoreSelector(state => selectRig(state, boatId));
  const findings = useStoreSelector(state => selectOpenFindings(state, boatId));
  const statuses = useStoreSelector(state =>
    selectComponentStatuses(state, boatId),
  );
  const listRows = useMemo(
    () => createListRows(findings, statuses),
    [findings, statuses],
  );
  if (!rig) {
    return null;
  }

  const renderRow = ({item: row}: {item: RigRow}): ReactElement => {
    switch (row.type) {
      case 'diagram':
        return <BoatDiagram rig={rig} />;
      case 'heading':
        return (
          <Typography variant="heading" style={styles.heading}>
            {formatter.formatText(row.title)}
          </Typography>
        );
      case 'finding':
        return <FindingRow finding={row.finding} rig={rig} />;
      case 'component': {
        const isNested = row.status.component.stayId !== undefined;
        return (
          <View style={isNested && styles.fitting}>
            <ComponentRow
              status={row.status}
              rig={rig}
              isNested={isNested}
              onSelect={openComponent}
            />
          </View>
        );
      }
    }
  };

  return (
    <PageList
      data={viewMode === 'diagram' ? DIAGRAM_ROWS : listRows}
      renderItem={renderRow}
      initialNumToRender={INITIAL_ROW_COUNT}
      ListFooterComponent={BackupReminder}
      ListHeaderComponent={
        <>
          <RigOverview rig={rig} onShowFindings={() => setViewMode('list')} />
          <SegmentedTabs
            options={createOptions(formatter, VIEW_MODES, messages)}
            value={viewMode}
            onChange={setViewMode}
          />
        </>
      }
    />
  );
};

export const RigTab: FC = () => (
  <BoatTabScreen tab="Rig" Content={RigContent} />
);
