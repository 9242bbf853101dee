import {useRef, useState, type FC, type ReactElement} from 'react';
import {View, type FlatList} from 'react-native';
import {CheckboxControl} from '../../components/forms/CheckboxControl';
import {createRowKey, PageList} from '../../components/layout/PageList';
import {PageSection} from '../../components/layout/PageSection';
import {Screen} from '../../components/layout/Screen';
import {Stack} from '../../components/layout/Stack';
import {Notice} from '../../components/Notice';
import {ComponentPhotos} from '../../components/photos/ComponentPhotos';
import {ComponentTension} from '../../components/tension/ComponentTension';
import {Typography} from '../../components/Typography';
import type {ScreenParams} from '../../device/ports/screens';
import {isStay} from '../../domain/componentKinds';
import type {Component} from '../../domain/records/component';
import type {Rig} from '../../domain/records/inspection';
import {isRoutineEvent, type TimelineEvent} from '../../domain/timeline';
import {useFormatter} from '../../helpers/services';
import {useIsInitialRender} from '../../helpers/useIsInitialRender';
import {formatComponentName} from '../../i18n/componentNames';
import {
  selectComponent,
  selectLatestSuccessor,
} from '../../store/rig/components';
import {useStoreSelector} from '../../store/hooks';
import {selectRig, selectRigWithHistory} from '../../store/rig/rig';
import {selectStatusesById} from '../../store/rig/rigStatus';
import {selectTimeline} from '../../store/rig/timeline';
import {ComponentActions} from './ComponentActions';
import {ComponentFacts} from './ComponentFacts';
import {ConditionSummary} from './ConditionSummary';
import {messages} from './messages';
import {RelatedComponents} from './RelatedComponents';
import {TimelineRow} from './TimelineRow';
import {useRevealOnAddition} from './useRevealOnAddition';

const MIN_HIDEABLE_EVENT_COUNT = 4;
const NO_EVENTS: TimelineEvent[] = [];

const renderEvent = ({item}: {item: TimelineEvent}): ReactElement => (
  <TimelineRow event={item} />
);

const ComponentPage: FC<{component: Component; rig: Rig}> = ({
  component,
  rig,
}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const [isRoutineHidden, setIsRoutineHidden] = useState(false);
  const status = useStoreSelector(
    state => selectStatusesById(state, rig.boat.id)[component.id],
  );
  const isHistoryShown = !useIsInitialRender();
  const events = useStoreSelector(state =>
    isHistoryShown ? selectTimeline(state, component.id) : NO_EVENTS,
  );
  const notableEvents = events.filter(event => !isRoutineEvent(event));
  const routineCount = events.length - notableEvents.length;

  const listRef = useRef<FlatList<TimelineEvent>>(null);
  const countEvents = (eventType: TimelineEvent['type']): number | undefined =>
    isHistoryShown
      ? notableEvents.filter(({type}) => type === eventType).length
      : undefined;
  const onTensionLayout = useRevealOnAddition(listRef, countEvents('reading'));
  const onPhotosLayout = useRevealOnAddition(listRef, countEvents('photo'));
  const onConditionLayout = useRevealOnAddition(listRef, countEvents('rating'));

  const history = (
    <>
      {isStay(component) && (
        <View onLayout={onTensionLayout}>
          <ComponentTension componentId={component.id} />
        </View>
      )}
      <View onLayout={onPhotosLayout}>
        <ComponentPhotos componentId={component.id} />
      </View>
      <PageSection title={formatText(messages.timeline)}>
        {routineCount >= MIN_HIDEABLE_EVENT_COUNT && (
          <CheckboxControl
            label={formatText(messages.hideRoutine, {count: routineCount})}
            checked={isRoutineHidden}
            onChange={setIsRoutineHidden}
          />
        )}
      </PageSection>
    </>
  );

  const header = (
    <Stack gap="xl">
      <Stack gap="sm" onLayout={onConditionLayout}>
        <Typography variant="title">
          {formatComponentName(formatter, component, rig)}
        </Typography>
        {status ? (
          <ConditionSummary status={status} />
        ) : (
          <Notice
            text={formatText(messages.inactive, {status: component.status})}
          />
        )}
      </Stack>
      <ComponentFacts component={component} life={status?.life} />
      <RelatedComponents component={component} rig={rig} />
      {isHistoryShown && history}
    </Stack>
  );

  return (
    <Screen
      title={formatComponentName(formatter, component, rig, 'short')}
      subtitle={rig.boat.name}
      footer={status && <ComponentActions component={component} />}>
      <PageList
        listRef={listRef}
        data={isRoutineHidden ? notableEvents : events}
        keyExtractor={({key}, index) => createRowKey(key, index)}
        renderItem={renderEvent}
        initialNumToRender={3}
        ListHeaderComponent={header}
      />
    </Screen>
  );
};

export const ComponentDetail: FC<ScreenParams['ComponentDetail']> = ({
  componentId,
}) => {
  const opened = useStoreSelector(state => selectComponent(state, componentId));
  // A component that is replaced while its page is open gives way to the new one.
  const [wasActive] = useState(opened?.status === 'active');
  const component = useStoreSelector(state =>
    wasActive ? selectLatestSuccessor(state, componentId) : opened,
  );
  const selectNamingRig =
    component?.status === 'active' ? selectRig : selectRigWithHistory;
  const rig = useStoreSelector(
    state => component && selectNamingRig(state, component.boatId),
  );
  return component && rig ? (
    <ComponentPage key={component.id} component={component} rig={rig} />
  ) : null;
};
