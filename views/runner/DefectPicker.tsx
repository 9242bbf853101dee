import {useState, type FC} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {CheckboxControl} from '../../components/forms/CheckboxControl';
import {PageSection} from '../../components/layout/PageSection';
import {Typography} from '../../components/Typography';
import {pairBySide} from '../../domain/componentOrder';
import {
  findComponentRating,
  findUnassignedDefect,
} from '../../domain/inspections/answers';
import type {Component} from '../../domain/records/component';
import {useFormatter} from '../../helpers/services';
import {formatRating} from '../../i18n/inspectionText';
import {useStoreSelector} from '../../store/hooks';
import {selectRigWithHistory} from '../../store/rig/rig';
import {BoatDefectEditor, type BoatDefectEditorProps} from './BoatDefectEditor';
import {ComponentPair} from './ComponentPair';
import {messages} from './messages';

const styles = StyleSheet.create({
  link: {alignSelf: 'flex-start', paddingHorizontal: 0},
});

interface DefectPickerProps extends BoatDefectEditorProps {
  /** The components that the item applies to. */
  components: readonly Component[];
}

export const DefectPicker: FC<DefectPickerProps> = ({
  components,
  knownDefect,
  ...editorProps
}) => {
  const {run, answer, onChange} = editorProps;
  const formatter = useFormatter();
  const {formatText} = formatter;
  const [isShowingAll, setIsShowingAll] = useState(false);
  // A component can be replaced while its defect is still on this page.
  const everyComponent =
    useStoreSelector(state => selectRigWithHistory(state, run.rig.boat.id))
      ?.components ?? [];
  const namingContext = {masts: run.rig.masts, components: everyComponent};
  const isNamed = ({id}: Component): boolean =>
    findComponentRating(answer, id) !== undefined;
  const otherComponents = everyComponent.filter(
    component =>
      !components.includes(component) &&
      (isNamed(component) || (isShowingAll && component.status === 'active')),
  );
  const isAssigned = findUnassignedDefect(answer) === undefined;
  const hasComponents = components.length > 0;
  // Without components it starts checked, so it must stay above a long list.
  const boatDefectEditor = (
    <BoatDefectEditor
      label={formatText(
        hasComponents ? messages.somewhereElse : messages.onTheBoat,
      )}
      knownDefect={knownDefect}
      {...editorProps}
    />
  );

  return (
    <PageSection
      title={formatText(
        hasComponents ? messages.whichComponent : messages.whereIsDefect,
      )}
      gap="xs">
      {hasComponents && (
        <Typography variant="secondary">
          {formatText(messages.pickHint, {
            rating: formatRating(formatter, answer.rating, run.template),
          })}
        </Typography>
      )}
      {!hasComponents && boatDefectEditor}
      {pairBySide([...components, ...otherComponents], everyComponent).map(
        pair => (
          <ComponentPair
            key={pair[0]?.id}
            components={pair}
            namingContext={namingContext}
            {...editorProps}
          />
        ),
      )}
      {hasComponents && boatDefectEditor}
      {isAssigned && !components.every(isNamed) && (
        <CheckboxControl
          label={formatText(messages.othersGood)}
          description={formatText(messages.othersGoodHint)}
          checked={answer.coversRemaining === true}
          onChange={coversRemaining => onChange({...answer, coversRemaining})}
        />
      )}
      {!isShowingAll && (
        <Button
          variant="link"
          icon="plus"
          label={formatText(messages.showAllComponents)}
          onPress={() => setIsShowingAll(true)}
          style={styles.link}
        />
      )}
    </PageSection>
  );
};
