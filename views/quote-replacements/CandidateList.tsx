import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {GroupSelection} from '../../components/component-selection/GroupSelection';
import {PageList} from '../../components/layout/PageList';
import {Stack} from '../../components/layout/Stack';
import {Typography} from '../../components/Typography';
import {groupByKey} from '../../domain/collections';
import {groupByStay, type ComponentGroup} from '../../domain/componentOrder';
import {listOppositeStays} from '../../domain/quotes/replacements';
import type {Component} from '../../domain/records/component';
import type {Rig} from '../../domain/records/inspection';
import {useFormatter} from '../../helpers/services';
import {SPACING} from '../../helpers/theme';
import {messages} from './messages';
import type {OpenBoatFinding} from './replacementLines';
import {SelectionHeader} from './SelectionHeader';
import {useDescribeCandidate} from './useDescribeCandidate';

const SECTIONS = ['due', 'opposite', 'others'] as const;
type Section = (typeof SECTIONS)[number];

const styles = StyleSheet.create({heading: {paddingTop: SPACING.lg}});

const listRows = (
  {components}: Rig,
  dueComponents: readonly Component[],
): {section: Section; group: ComponentGroup}[] => {
  const oppositeStays = listOppositeStays(dueComponents, components);
  const groupsBySection = groupByKey(
    groupByStay(components),
    ({parent, fittings}): Section => {
      if ([parent, ...fittings].some(item => dueComponents.includes(item))) {
        return 'due';
      }
      return oppositeStays.includes(parent) ? 'opposite' : 'others';
    },
  );
  return SECTIONS.flatMap(section =>
    (groupsBySection.get(section) ?? []).map(group => ({section, group})),
  );
};

const SectionHeading: FC<{section: Section}> = ({section}) => {
  const {formatText} = useFormatter();
  return (
    <Stack gap="xs" style={styles.heading}>
      <Typography variant="heading">{formatText(messages[section])}</Typography>
      {section === 'opposite' && (
        <Typography variant="secondary">
          {formatText(messages.oppositeHint)}
        </Typography>
      )}
    </Stack>
  );
};

interface CandidateListProps {
  rig: Rig;
  dueComponents: readonly Component[];
  boatFindings: readonly OpenBoatFinding[];
}

/** Sections follow the initial selection, so ticking a row never moves it. */
export const CandidateList: FC<CandidateListProps> = ({
  rig,
  dueComponents,
  boatFindings,
}) => {
  const describeCandidate = useDescribeCandidate(rig);
  const rows = listRows(rig, dueComponents);
  const hasDueComponents = dueComponents.length > 0;
  return (
    <PageList
      data={rows}
      keyExtractor={({group}) => group.parent.id}
      initialNumToRender={4}
      ListHeaderComponent={
        <SelectionHeader
          rig={rig}
          hasDueComponents={hasDueComponents}
          boatFindings={boatFindings}
        />
      }
      renderItem={({item: {section, group}, index}) => (
        <>
          {hasDueComponents && section !== rows[index - 1]?.section && (
            <SectionHeading section={section} />
          )}
          <GroupSelection
            group={group}
            rig={rig}
            describeComponent={describeCandidate}
          />
        </>
      )}
    />
  );
};
