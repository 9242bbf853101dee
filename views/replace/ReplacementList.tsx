import type {FC} from 'react';
import {GroupSelection} from '../../components/component-selection/GroupSelection';
import {SelectionShortcuts} from '../../components/component-selection/SelectionShortcuts';
import {FieldError} from '../../components/forms/FieldError';
import {useSelectionField} from '../../components/forms/useSelectionField';
import {PageList} from '../../components/layout/PageList';
import {PageSection} from '../../components/layout/PageSection';
import {Stack} from '../../components/layout/Stack';
import {groupByStay} from '../../domain/componentOrder';
import type {Id} from '../../domain/records/common';
import type {Rig} from '../../domain/records/inspection';
import {useFormatter} from '../../helpers/services';
import {SPACING} from '../../helpers/theme';
import {messages} from './messages';
import {ReplacementFields} from './ReplacementFields';

interface ReplacementListProps {
  rig: Rig;
  /** Limits the list to this component's stay and fittings. */
  componentId?: Id;
}

export const ReplacementList: FC<ReplacementListProps> = ({
  rig,
  componentId,
}) => {
  const {formatText} = useFormatter();
  const {error} = useSelectionField('componentIds');
  const groups = groupByStay(rig.components).filter(
    ({parent, fittings}) =>
      !componentId || [parent, ...fittings].some(({id}) => id === componentId),
  );

  // The fields follow a short list, but precede a whole rig, which would bury them.
  const fields = <ReplacementFields rig={rig} />;

  return (
    <PageList
      data={groups}
      keyExtractor={({parent}) => parent.id}
      initialNumToRender={3}
      renderItem={({item}) => <GroupSelection group={item} rig={rig} />}
      ListFooterComponent={componentId ? fields : null}
      ListFooterComponentStyle={{paddingTop: SPACING.lg}}
      ListHeaderComponent={
        <Stack gap="lg">
          {!componentId && fields}
          <PageSection title={formatText(messages.selection)} gap="sm">
            {error && <FieldError text={error} />}
            {!componentId && <SelectionShortcuts rig={rig} />}
          </PageSection>
        </Stack>
      }
    />
  );
};
