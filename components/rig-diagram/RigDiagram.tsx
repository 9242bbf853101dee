import {weakMapMemoize} from '@reduxjs/toolkit';
import {useState, type FC} from 'react';
import {diagramMessages} from '../../documents/diagram/diagramText';
import {
  createDiagram,
  listOmittedComponents,
  listUnpositionedComponents,
  listViewpoints,
} from '../../domain/diagram/diagram';
import type {Viewpoint} from '../../domain/diagram/types';
import type {Id} from '../../domain/records/common';
import type {Component} from '../../domain/records/component';
import {useFormatter} from '../../helpers/services';
import {Stack} from '../layout/Stack';
import {Typography} from '../Typography';
import {DiagramCanvas} from './DiagramCanvas';
import {DiagramLegend} from './DiagramLegend';
import {messages} from './messages';
import {OmittedComponents} from './OmittedComponents';
import {needsAttention, type RigConditions} from './rigConditions';
import {useChooseComponent} from './useChooseComponent';
import {ViewpointSwitch} from './ViewpointSwitch';

const HELP_MESSAGES = {
  side: diagramMessages.sideHelp,
  closeUp: diagramMessages.sideHelp,
  overview: messages.overviewHelp,
  astern: messages.asternHelp,
};

// Unlike `useMemo`, these survive a switch to the list or to another boat.
const getViewpoints = weakMapMemoize(listViewpoints);
const getDiagram = weakMapMemoize(createDiagram);
const getUnpositionedComponents = weakMapMemoize(listUnpositionedComponents);

interface RigDiagramProps extends RigConditions {
  onSelectComponent?: (componentId: Id) => void;
  isLegendHidden?: boolean;
}

export const RigDiagram: FC<RigDiagramProps> = ({
  onSelectComponent,
  isLegendHidden,
  ...conditions
}) => {
  const {rig, pendingDefectIds = []} = conditions;
  const {formatText} = useFormatter();
  const chooseComponent = useChooseComponent(conditions);
  const [selection, setSelection] = useState<Viewpoint>();
  const viewpoints = getViewpoints(rig);
  // An edit of the boat can remove the selected mast.
  const viewpoint =
    viewpoints.find(
      ({kind, mast}) =>
        kind === selection?.kind && mast?.id === selection.mast?.id,
    ) ?? viewpoints[0];
  const diagram = getDiagram(rig, viewpoint);
  const unpositioned = getUnpositionedComponents(rig);
  const defectsOutsideView = listOmittedComponents(rig, diagram).filter(
    component =>
      needsAttention(component.id, conditions) &&
      !unpositioned.includes(component),
  );

  const selectComponents = async (components: Component[]): Promise<void> => {
    if (viewpoint.kind === 'overview' && components[0]) {
      const {mastId = rig.masts[0]?.id} = components[0];
      setSelection(viewpoints.find(({mast}) => mast?.id === mastId));
    } else if (onSelectComponent) {
      const componentId = await chooseComponent(components);
      if (componentId) {
        onSelectComponent(componentId);
      }
    }
  };

  return (
    <Stack>
      <DiagramCanvas
        diagram={diagram}
        viewpoint={viewpoint}
        onSelect={selectComponents}
        {...conditions}
      />
      <ViewpointSwitch
        viewpoints={viewpoints}
        value={viewpoint}
        onChange={setSelection}
      />
      {!isLegendHidden && (
        <Stack gap="xs">
          <DiagramLegend hasPendingDefects={pendingDefectIds.length > 0} />
          <Typography variant="secondary">
            {formatText(HELP_MESSAGES[viewpoint.kind])}
          </Typography>
        </Stack>
      )}
      <OmittedComponents
        title={formatText(messages.outsideView)}
        components={defectsOutsideView}
        onSelectComponent={onSelectComponent}
        {...conditions}
      />
      <OmittedComponents
        title={formatText(messages.unpositioned)}
        components={unpositioned}
        onSelectComponent={onSelectComponent}
        {...conditions}
      />
    </Stack>
  );
};
