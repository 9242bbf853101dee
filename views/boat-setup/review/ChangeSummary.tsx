import type {FC} from 'react';
import {shallowEqual} from 'react-redux';
import {TextField} from '../../../components/forms/TextField';
import {PageSection} from '../../../components/layout/PageSection';
import {Stack} from '../../../components/layout/Stack';
import {Notice} from '../../../components/Notice';
import {Typography} from '../../../components/Typography';
import {groupByStay} from '../../../domain/componentOrder';
import type {Component} from '../../../domain/records/component';
import type {Rig} from '../../../domain/records/inspection';
import {useFormatter} from '../../../helpers/services';
import {formatComponentName} from '../../../i18n/componentNames';
import type {Message} from '../../../i18n/createMessages';
import {selectComponentIdsWithHistory} from '../../../store/rig/componentReferences';
import {useStoreSelector} from '../../../store/hooks';
import {messages} from '../messages';
import type {StepProps} from '../useDraft';

interface ChangeGroupProps {
  title: Message;
  components: readonly Component[];
  rig: Rig;
}

const ChangeGroup: FC<ChangeGroupProps> = ({title, components, rig}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  if (components.length === 0) {
    return null;
  }
  return (
    <Stack gap="none">
      <Typography variant="strong">
        {formatText(title, {count: components.length})}
      </Typography>
      {groupByStay(components).map(({parent, fittings}) => (
        <Typography key={parent.id} variant="secondary">
          {formatText(messages.withFittings, {
            name: formatComponentName(formatter, parent, rig),
            count: fittings.length,
          })}
        </Typography>
      ))}
    </Stack>
  );
};

export const ChangeSummary: FC<StepProps & {savedRig: Rig}> = ({
  draft,
  savedRig,
}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const {rig, changes, removedDefects} = draft;
  const {added, renamed, removed} = changes;
  const retired = useStoreSelector(
    state =>
      removed.filter(({id}) => selectComponentIdsWithHistory(state).has(id)),
    shallowEqual,
  );
  const deleted = removed.filter(component => !retired.includes(component));
  const defectNames = removedDefects.map(component =>
    formatComponentName(formatter, component, savedRig, 'short'),
  );

  return (
    <PageSection title={formatText(messages.changes)} gap="md">
      {added.length + renamed.length + removed.length === 0 && (
        <Typography>{formatText(messages.noChanges)}</Typography>
      )}
      <ChangeGroup title={messages.added} components={added} rig={rig} />
      <ChangeGroup title={messages.renamed} components={renamed} rig={rig} />
      <ChangeGroup
        title={messages.retired}
        components={retired}
        rig={savedRig}
      />
      <ChangeGroup
        title={messages.deleted}
        components={deleted}
        rig={savedRig}
      />
      {removedDefects.length > 0 && (
        <>
          <Notice
            tone="alert"
            text={formatText(messages.removalReasonHelp, {
              names: defectNames.join('; '),
            })}
          />
          <TextField
            required
            multiline
            name="removalReason"
            label={formatText(messages.removalReason)}
          />
        </>
      )}
    </PageSection>
  );
};
