import {useMemo, useState, type FC, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {BackupReminder} from '../../components/backup/BackupReminder';
import {ComponentRow} from '../../components/condition/ComponentRow';
import {createOptions} from '../../components/forms/option';
import {BoatTabScreen} from '../../components/layout/BoatTabScreen';
import {PageList} from '../../components/layout/PageList';
import {RetiredComponentsLink} from '../../components/RetiredComponentsLink';
import {SegmentedTabs} from '../../components/SegmentedTabs';
import {Typography} from '../../components/Typography';
import type {Id} from '../../domain/records/common';
import {useFormatter} from '../../helpers/services';
import {SPACING} from '../../helpers/theme';
import {useOpenComponent} from '../../helpers/useOpenComponent';
import {
  selectOpenFindings,
  selectPendingDefectComponentIds,
} from '../../store/inspections/findings';
import {useStoreSelector} from '../../store/hooks';
import {selectRig} from '../../store/rig/rig';
import {selectComponentStatuses} from '../../store/rig/rigStatus';
import {BoatDiagram} from './BoatDiagram';
import {FindingRow} from './FindingRow';
import {createListRows, DIAGRAM_ROWS, type RigRow} from './listRows';
import {messages} from './messages';
import {RigOverview} from './RigOverview';
import {RigToolbar} from './RigToolbar';

const VIEW_MODES = ['diagram', 'list'] as const;
/** The rows that fit under the overview on a phone. */
const INITIAL_ROW_COUNT = 5;
/** In a shorter window, the toolbar would push the hull off the first screen. */
const MIN_TALL_WINDOW_HEIGHT = 700;

const styles = StyleSheet.create({
  heading: {paddingTop: SPACING.lg},
  toolbar: {paddingTop: SPACING.md},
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
  const pendingDefectIds = useStoreSelector(state =>
    selectPendingDefectComponentIds(state, boatId),
  );
  const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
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
              hasPendingDefect={pendingDefectIds.includes(
                row.status.component.id,
              )}
              onSelect={openComponent}
            />
          </View>
        );
      }
    }
  };

  const isDiagram = viewMode === 'diagram';
  const shortWindowToolbar = !isTallWindow && (
    <View style={styles.toolbar}>
      <RigToolbar boatId={boatId} />
    </View>
  );

  return (
    <PageList
      data={isDiagram ? DIAGRAM_ROWS : listRows}
      renderItem={renderRow}
      initialNumToRender={INITIAL_ROW_COUNT}
      ListFooterComponent={
        <>
          {isDiagram ? (
            shortWindowToolbar
          ) : (
            <RetiredComponentsLink boatId={boatId} />
          )}
          <BackupReminder />
        </>
      }
      ListHeaderComponent={
        <>
          <RigOverview rig={rig} onShowFindings={() => setViewMode('list')}>
            {isTallWindow && <RigToolbar boatId={boatId} />}
          </RigOverview>
          <SegmentedTabs
            options={createOptions(formatter, VIEW_MODES, messages)}
            value={viewMode}
            onChange={setViewMode}
          />
          {!isDiagram && shortWindowToolbar}
        </>
      }
    />
  );
};

export const RigTab: FC = () => (
  <BoatTabScreen tab="Rig" Content={RigContent} />
);
