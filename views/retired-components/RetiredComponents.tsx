import type {FC} from 'react';
import {PageList} from '../../components/layout/PageList';
import {Screen} from '../../components/layout/Screen';
import {ListRow} from '../../components/ListRow';
import type {ScreenParams} from '../../device/ports/screens';
import {useFormatter} from '../../helpers/services';
import {useOpenComponent} from '../../helpers/useOpenComponent';
import {formatComponentName} from '../../i18n/componentNames';
import {useStoreSelector} from '../../store/hooks';
import {selectRetiredComponents} from '../../store/rig/boatEditing';
import {selectRigWithHistory} from '../../store/rig/rig';
import {messages} from './messages';

export const RetiredComponents: FC<ScreenParams['RetiredComponents']> = ({
  boatId,
}) => {
  const formatter = useFormatter();
  const {formatText, formatDate} = formatter;
  const openComponent = useOpenComponent();
  const rig = useStoreSelector(state => selectRigWithHistory(state, boatId));
  const components = useStoreSelector(state =>
    selectRetiredComponents(state, boatId),
  );
  return (
    <Screen title={formatText(messages.title)} subtitle={rig?.boat.name}>
      {rig && (
        <PageList
          data={components}
          renderItem={({item}) => (
            <ListRow
              title={formatComponentName(formatter, item, rig)}
              description={
                item.removal &&
                formatText(messages.removedOn, {
                  date: formatDate(item.removal.recordedAt),
                })
              }
              onPress={() => openComponent(item.id)}
            />
          )}
        />
      )}
    </Screen>
  );
};
