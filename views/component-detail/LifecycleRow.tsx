import type {FC} from 'react';
import {ListRow} from '../../components/ListRow';
import {Typography} from '../../components/Typography';
import type {Component, LifeRevision} from '../../domain/records/component';
import {useFormatter} from '../../helpers/services';
import {useColors} from '../../helpers/theme';
import {useOpenComponent} from '../../helpers/useOpenComponent';
import type {Message} from '../../i18n/createMessages';
import {selectComponent} from '../../store/rig/components';
import {useStoreSelector} from '../../store/hooks';
import {messages} from './messages';

interface LifecycleRowProps {
  title: string;
  dateText: string;
  note?: string;
  linkedComponentId?: string;
  linkLabel: Message;
}

const LifecycleRow: FC<LifecycleRowProps> = ({
  title,
  dateText,
  note,
  linkedComponentId,
  linkLabel,
}) => {
  const {formatText} = useFormatter();
  const colors = useColors();
  const openComponent = useOpenComponent();
  return (
    <ListRow
      title={title}
      description={dateText}
      onPress={
        linkedComponentId ? () => openComponent(linkedComponentId) : undefined
      }>
      {note ? <Typography>{note}</Typography> : null}
      {linkedComponentId ? (
        <Typography variant="label" color={colors.action}>
          {formatText(linkLabel)}
        </Typography>
      ) : null}
    </ListRow>
  );
};

export const InstallationRow: FC<{component: Component}> = ({
  component: {installDate, replacesId},
}) => {
  const {formatText, formatInstallDate} = useFormatter();
  const note = useStoreSelector(
    state => replacesId && selectComponent(state, replacesId)?.removal?.note,
  );
  return (
    <LifecycleRow
      title={formatText(messages.installed)}
      dateText={
        installDate
          ? formatInstallDate(installDate)
          : formatText(messages.installedUnknown)
      }
      note={note}
      linkedComponentId={replacesId}
      linkLabel={messages.openPredecessor}
    />
  );
};

export const RemovalRow: FC<{component: Component; dateText: string}> = ({
  component: {status, removal, replacedById},
  dateText,
}) => {
  const {formatText} = useFormatter();
  return (
    <LifecycleRow
      title={formatText(messages.removed, {status})}
      dateText={formatText(messages.recordedOn, {date: dateText})}
      note={removal?.note}
      linkedComponentId={replacedById}
      linkLabel={messages.openSuccessor}
    />
  );
};

export const LifeRevisionRow: FC<{revision: LifeRevision}> = ({
  revision: {revisedAt, installDate, lifespanYears},
}) => {
  const {formatText, formatDate, formatInstallDate} = useFormatter();
  return (
    <ListRow
      title={formatText(messages.lifeRevised)}
      description={formatDate(revisedAt)}>
      <Typography>
        {formatText(messages.previousLife, {
          date: formatInstallDate(installDate),
          lifespanYears,
        })}
      </Typography>
    </ListRow>
  );
};
