import {memo, useDeferredValue, type FC, type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/icons/IconButton';
import {PageScroll} from '../../components/layout/PageScroll';
import {PageSection} from '../../components/layout/PageSection';
import {BUNDLED_TEMPLATES} from '../../content/checklists';
import type {ChecklistTemplate} from '../../domain/records/checklist';
import type {Id} from '../../domain/records/common';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {useStoreSelector} from '../../store/hooks';
import {selectLastCompletions} from '../../store/inspections/inspections';
import {selectInsurerForms} from '../../store/inspections/insurerForms';
import {selectBoatOpenInspection} from '../../store/inspections/openInspections';
import {ChecklistRow} from './ChecklistRow';
import {messages} from './messages';
import {OpenInspectionPanel} from './OpenInspectionPanel';
import {useStartInspection} from './useStartInspection';

const {insurance, ...guidedTemplates} = BUNDLED_TEMPLATES;

interface ChecklistPageProps {
  boatId: Id;
  openInspectionId?: Id;
}

const ChecklistPage = memo(({boatId, openInspectionId}: ChecklistPageProps) => {
  const {formatText} = useFormatter();
  const {openScreen} = useNavigation();
  const requestStart = useStartInspection(boatId);
  const insurerForms = useStoreSelector(selectInsurerForms);
  const lastCompletions = useStoreSelector(state =>
    selectLastCompletions(state, boatId),
  );

  const renderRow = (
    template: ChecklistTemplate,
    actions?: ReactElement,
  ): ReactElement => (
    <ChecklistRow
      key={template.id}
      template={template}
      lastCompletion={lastCompletions[template.id]}
      onPress={() => requestStart(template)}
      actions={actions}
    />
  );

  return (
    // The key scrolls back to the top, where a newly opened inspection appears.
    <PageScroll key={openInspectionId}>
      {openInspectionId && (
        <OpenInspectionPanel inspectionId={openInspectionId} />
      )}
      <PageSection title={formatText(messages.checklists)}>
        {Object.values(guidedTemplates).map(template => renderRow(template))}
      </PageSection>
      <PageSection title={formatText(messages.insurance)}>
        {renderRow(insurance)}
        {insurerForms.map(form =>
          renderRow(
            form,
            <IconButton
              icon="edit"
              label={formatText(messages.editForm, {name: form.name})}
              onPress={() => openScreen('InsurerForm', {formId: form.id})}
            />,
          ),
        )}
      </PageSection>
      <Button
        variant="secondary"
        icon="plus"
        label={formatText(messages.addForm)}
        onPress={() => openScreen('InsurerForm', {})}
      />
    </PageScroll>
  );
});

export const Checklists: FC<{boatId: Id}> = ({boatId}) => {
  // Deferred, so that the runner renders before the page under it is rebuilt.
  const openInspectionId = useDeferredValue(
    useStoreSelector(state => selectBoatOpenInspection(state, boatId)?.id),
  );
  return <ChecklistPage boatId={boatId} openInspectionId={openInspectionId} />;
};
