import {useState, type FC} from 'react';
import {array, object} from 'yup';
import {CheckboxControl} from '../../components/forms/CheckboxControl';
import {FieldError} from '../../components/forms/FieldError';
import {FormScreen} from '../../components/forms/FormScreen';
import {useInstallDateFormat} from '../../components/forms/inputFormats';
import {InstallDateField} from '../../components/forms/InstallDateField';
import {useSelectionField} from '../../components/forms/useSelectionField';
import {PageList} from '../../components/layout/PageList';
import {PageSection} from '../../components/layout/PageSection';
import {Screen} from '../../components/layout/Screen';
import {Stack} from '../../components/layout/Stack';
import {Typography} from '../../components/Typography';
import type {ScreenParams} from '../../device/ports/screens';
import {listComponentsDatedTogether} from '../../domain/componentKinds';
import type {Component} from '../../domain/records/component';
import type {Rig} from '../../domain/records/inspection';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter, useShowToast} from '../../helpers/services';
import {formatComponentCounts} from '../../i18n/componentCounts';
import {formatComponentName} from '../../i18n/componentNames';
import {componentFieldMessages} from '../../i18n/vocabulary';
import {setInstallDates} from '../../store/rig/componentEditing';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectRig} from '../../store/rig/rig';
import {messages} from './messages';

const UndatedList: FC<{rig: Rig; undated: Component[]}> = ({rig, undated}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const selection = useSelectionField('componentIds');
  const isAllSelected = selection.isSelected(undated);

  return (
    <PageList
      data={undated}
      renderItem={({item}) => (
        <CheckboxControl
          label={formatComponentName(formatter, item, rig)}
          checked={selection.isSelected([item])}
          onChange={isSelected => selection.setSelected([item], isSelected)}
        />
      )}
      ListHeaderComponent={
        <Stack>
          <Typography>{formatText(messages.advice)}</Typography>
          <InstallDateField
            name="installDate"
            label={formatText(componentFieldMessages.installDate)}
            required
            autoFocus
          />
          <PageSection
            title={formatText(messages.components)}
            action={{
              label: formatText(
                isAllSelected ? messages.selectNone : messages.selectAll,
              ),
              onPress: () => selection.setSelected(undated, !isAllSelected),
            }}>
            {selection.error && <FieldError text={selection.error} />}
          </PageSection>
        </Stack>
      }
    />
  );
};

export const InstallDates: FC<ScreenParams['InstallDates']> = ({boatId}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const dispatch = useStoreDispatch();
  const {closeScreen} = useNavigation();
  const showToast = useShowToast();
  const dateFormat = useInstallDateFormat();
  // The list stays as it was while the screen closes after Save.
  const [rig] = useState(useStoreSelector(state => selectRig(state, boatId)));
  if (!rig) {
    return <Screen title={formatText(messages.title)} />;
  }
  const undated = rig.components.filter(({installDate}) => !installDate);

  return (
    <FormScreen
      isScrollable={false}
      title={formatText(messages.title)}
      subtitle={rig.boat.name}
      initialValues={{
        installDate: '',
        componentIds: listComponentsDatedTogether(undated).map(({id}) => id),
      }}
      schema={object({
        installDate: dateFormat.requiredSchema,
        componentIds: array().min(1, formatText(messages.nothingSelected)),
      })}
      onSubmit={async ({installDate, componentIds}) => {
        dispatch(
          setInstallDates(
            boatId,
            componentIds,
            dateFormat.getValue(installDate),
          ),
        );
        const dated = undated.filter(({id}) => componentIds.includes(id));
        await closeScreen();
        showToast({
          text: formatText(messages.saved, {
            components: formatComponentCounts(formatter, dated),
          }),
        });
      }}>
      <UndatedList rig={rig} undated={undated} />
    </FormScreen>
  );
};
