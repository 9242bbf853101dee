import {useCallback, useState, type FC} from 'react';
import type {Id} from '../../domain/records/common';
import {useUnitSystem} from '../../helpers/useUnitSystem';
import {saveDiameterText} from '../../store/tension/diameters';
import {selectDraftAnswer} from '../../store/inspections/draftAnswers';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectMeasurementDraft} from '../../store/tension/tensionDrafts';
import {useDiameterFormat} from '../forms/inputFormats';
import {MIXED_KEYBOARD_TYPE} from '../forms/ParsedField';
import {DiameterChange} from './DiameterChange';
import {MeasurementGrid} from './MeasurementGrid';
import {useOpenInspectionRig, type MeasuringPageProps} from './measuringPage';

/** An inspection's diameter page. Every change is stored at once. */
export const DiameterRows: FC<MeasuringPageProps> = ({
  inspectionId,
  itemId,
  components,
}) => {
  const dispatch = useStoreDispatch();
  const format = useDiameterFormat();
  const unitSystem = useUnitSystem();
  const rig = useOpenInspectionRig(inspectionId);
  const measurements = useStoreSelector(
    state => selectDraftAnswer(state, inspectionId, itemId)?.diameters,
  );
  const draft = useStoreSelector(state =>
    selectMeasurementDraft(state, inspectionId, itemId),
  );
  const [textByComponentId, setTextByComponentId] = useState(() => ({
    ...Object.fromEntries(
      (measurements ?? []).map(({componentId, diameter}) => [
        componentId,
        format.toText(diameter),
      ]),
    ),
    ...draft?.textByComponentId,
  }));

  const saveText = useCallback(
    (componentId: Id, text: string) => {
      setTextByComponentId(current => ({...current, [componentId]: text}));
      dispatch(
        saveDiameterText({inspectionId, itemId, componentId, text, unitSystem}),
      );
    },
    [dispatch, inspectionId, itemId, unitSystem],
  );

  return rig ? (
    <MeasurementGrid
      rig={rig}
      components={components}
      format={format}
      textByComponentId={textByComponentId}
      keyboardType={MIXED_KEYBOARD_TYPE}
      onChangeText={saveText}
      renderDetails={(component, text) => (
        <DiameterChange
          component={component}
          measured={format.getOptionalValue(text)}
        />
      )}
    />
  ) : null;
};
