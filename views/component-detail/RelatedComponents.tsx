import type {FC} from 'react';
import {ComponentRow} from '../../components/condition/ComponentRow';
import {PageSection} from '../../components/layout/PageSection';
import type {Component} from '../../domain/records/component';
import type {Rig} from '../../domain/records/inspection';
import {useFormatter} from '../../helpers/services';
import {useOpenComponent} from '../../helpers/useOpenComponent';
import {useStoreSelector} from '../../store/hooks';
import {selectComponentStatuses} from '../../store/rig/rigStatus';
import {messages} from './messages';

/** A stay's fittings, or a fitting's stay. */
export const RelatedComponents: FC<{component: Component; rig: Rig}> = ({
  component: {id, boatId, stayId},
  rig,
}) => {
  const {formatText} = useFormatter();
  const openComponent = useOpenComponent();
  const related = useStoreSelector(state =>
    selectComponentStatuses(state, boatId),
  ).filter(({component}) => component.stayId === id || component.id === stayId);
  if (related.length === 0) {
    return null;
  }
  return (
    <PageSection title={formatText(stayId ? messages.stay : messages.fittings)}>
      {related.map(status => (
        <ComponentRow
          key={status.component.id}
          status={status}
          rig={rig}
          isNested={!stayId}
          onSelect={openComponent}
        />
      ))}
    </PageSection>
  );
};
