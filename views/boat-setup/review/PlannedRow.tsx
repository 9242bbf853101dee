import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/icons/IconButton';
import {ListRow} from '../../../components/ListRow';
import type {Rig} from '../../../domain/records/inspection';
import type {PlannedComponent} from '../../../domain/rig/preview';
import {useFormatter} from '../../../helpers/services';
import {SPACING} from '../../../helpers/theme';
import {commonMessages} from '../../../i18n/commonMessages';
import {formatComponentName} from '../../../i18n/componentNames';
import {messages} from '../messages';
import {formatSpec} from '../plannedText';
import type {PlanEditor} from '../usePlanEditor';

const styles = StyleSheet.create({fitting: {paddingLeft: SPACING.lg}});

interface PlannedRowProps {
  planned: PlannedComponent;
  rig: Rig;
  editor: PlanEditor;
}

export const PlannedRow: FC<PlannedRowProps> = ({planned, rig, editor}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const {slot, component} = planned;
  const name = formatComponentName(formatter, component, rig);
  const isFitting = slot.stayKey !== undefined;
  const toggleInclusion = (): void =>
    editor.setInclusion({[slot.key]: !slot.isIncluded});

  const actions = slot.isIncluded ? (
    <>
      <IconButton
        icon="edit"
        label={formatText(messages.editComponent, {name})}
        onPress={() => editor.openComponentForm(planned)}
      />
      <IconButton
        icon="delete"
        label={formatText(messages.removeComponent, {name})}
        onPress={toggleInclusion}
      />
    </>
  ) : (
    <Button
      variant="link"
      label={formatText(commonMessages.restore)}
      accessibilityLabel={formatText(messages.restoreComponent, {name})}
      onPress={toggleInclusion}
    />
  );

  return (
    <View style={isFitting && styles.fitting}>
      <ListRow
        title={isFitting ? component.label : name}
        description={
          slot.isIncluded
            ? formatSpec(formatter, component)
            : formatText(messages.removed)
        }
        actions={actions}
      />
    </View>
  );
};
