import type {FC} from 'react';
import {PageList} from '../../../components/layout/PageList';
import {PageSection} from '../../../components/layout/PageSection';
import {Stack} from '../../../components/layout/Stack';
import {RigDiagram} from '../../../components/rig-diagram/RigDiagram';
import {Typography} from '../../../components/Typography';
import type {Id} from '../../../domain/records/common';
import {useFormatter} from '../../../helpers/services';
import {titleMessages} from '../../../i18n/commonMessages';
import {useStoreSelector} from '../../../store/hooks';
import {selectConditionsById} from '../../../store/rig/rigStatus';
import {messages, stepMessages} from '../messages';
import type {StepProps} from '../useDraft';
import {usePlanEditor} from '../usePlanEditor';
import {ChangeSummary} from './ChangeSummary';
import {PlannedRow} from './PlannedRow';
import {Variations} from './Variations';

export const ReviewStep: FC<StepProps> = ({draft}) => {
  const {formatText} = useFormatter();
  const editor = usePlanEditor(draft);
  const {rig, savedRig} = draft;
  const conditionsById = useStoreSelector(state =>
    selectConditionsById(state, rig.boat.id),
  );

  const editComponent = (componentId: Id): void => {
    const planned = editor.plannedComponents.find(
      ({component}) => component.id === componentId,
    );
    if (planned) {
      editor.openComponentForm(planned);
    }
  };

  const diagram = (
    <RigDiagram
      rig={rig}
      conditionsById={conditionsById}
      isLegendHidden={!savedRig}
      onSelectComponent={editComponent}
    />
  );

  const header = (
    <Stack gap="lg">
      <Stack gap="none">
        <Typography variant="title">
          {formatText(stepMessages.review)}
        </Typography>
        <Typography aria-live="polite">
          {formatText(messages.componentCount, {count: rig.components.length})}
        </Typography>
      </Stack>
      {!savedRig && diagram}
      <Variations draft={draft} editor={editor} />
      {/* Below the variations, so that it grows without moving them. */}
      {savedRig && <ChangeSummary draft={draft} savedRig={savedRig} />}
      {savedRig && diagram}
      <PageSection
        title={formatText(messages.components)}
        action={{
          icon: 'plus',
          label: formatText(titleMessages.addComponent),
          onPress: editor.openCustomComponentForm,
        }}
      />
    </Stack>
  );

  return (
    <PageList
      data={editor.plannedComponents}
      keyExtractor={({slot}) => slot.key}
      ListHeaderComponent={header}
      renderItem={({item}) => (
        <PlannedRow planned={item} rig={rig} editor={editor} />
      )}
    />
  );
};
