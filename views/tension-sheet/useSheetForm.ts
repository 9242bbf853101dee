import {useFormik, type FormikContextType} from 'formik';
import {useEffect, useRef} from 'react';
import {mixed, object} from 'yup';
import {useCalendarDateFormat} from '../../components/forms/inputFormats';
import {createTextSchema} from '../../components/forms/schemas';
import {readingErrorMessages} from '../../components/tension/messages';
import type {TensionGridValues} from '../../components/tension/TensionGridField';
import {
  parseMeasurements,
  type ParsedMeasurements,
} from '../../domain/input/measurements';
import {parseTension} from '../../domain/input/tension';
import type {Component} from '../../domain/records/component';
import type {Rig} from '../../domain/records/inspection';
import type {SheetDraft, Tension} from '../../domain/records/tension';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter, useShowToast} from '../../helpers/services';
import {formatComponentName} from '../../i18n/componentNames';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectToday} from '../../store/runtime';
import {selectSetting} from '../../store/settings';
import {
  sheetDraftChanged,
  sheetDraftCleared,
} from '../../store/tension/tensionDrafts';
import {saveTensionSheet} from '../../store/tension/tensionEditing';
import {messages} from './messages';

interface SheetValues extends TensionGridValues {
  dateText: string;
}

// Formik passes an empty field to a schema as undefined.
const parseSheet = ({
  textByComponentId,
  unit,
}: SheetValues): ParsedMeasurements<Tension> =>
  parseMeasurements(textByComponentId, (text = '') => parseTension(text, unit));

/** The sheet's form. Each change is stored as the boat's draft until it is saved. */
export const useSheetForm = (
  rig: Rig,
  stays: readonly Component[],
  draft: SheetDraft | undefined,
): FormikContextType<SheetValues> => {
  const boatId = rig.boat.id;
  const formatter = useFormatter();
  const {formatText} = formatter;
  const dispatch = useStoreDispatch();
  const showToast = useShowToast();
  const {closeScreen, openScreen} = useNavigation();
  const dateFormat = useCalendarDateFormat();
  const todayText = dateFormat.toText(useStoreSelector(selectToday));
  const defaultUnit = useStoreSelector(state =>
    selectSetting(state, 'tensionUnit'),
  );
  // An edit made while the screen closes must not restore the draft.
  const isSavedRef = useRef(false);

  const formatReadingsError = (values: SheetValues): string | undefined => {
    const {measurements, invalidTextByComponentId} = parseSheet(values);
    const names = stays
      .filter(({id}) => id in invalidTextByComponentId)
      .map(stay => formatComponentName(formatter, stay, rig, 'short'));
    if (names.length > 0) {
      return formatText(messages.invalidReadings, {names: names.join(', ')});
    }
    return measurements.length === 0
      ? formatText(messages.noReadings)
      : undefined;
  };

  const saveSheet = async (values: SheetValues): Promise<void> => {
    const result = dispatch(
      saveTensionSheet({
        boatId,
        date: dateFormat.getValue(values.dateText),
        gaugeName: values.gaugeName,
        retuned: values.retuned,
        tensions: parseSheet(values).measurements.map(
          ({componentId, value}) => ({componentId, ...value}),
        ),
      }),
    );
    if (!result.ok) {
      showToast({text: formatText(readingErrorMessages[result.error])});
      return;
    }
    isSavedRef.current = true;
    const changes = result.value.flatMap(
      ({sincePrevious}) => sincePrevious ?? [],
    );
    const compareAction = {
      label: formatText(messages.compare),
      onPress: () =>
        openScreen('HaulOutComparison', {
          boatId,
          date: dateFormat.getValue(values.dateText),
        }),
    };
    await closeScreen();
    showToast({
      text: formatText(messages.saved, {
        count: result.value.length,
        flaggedCount: changes.filter(({isFlagged}) => isFlagged).length,
      }),
      action: changes.length > 0 ? compareAction : undefined,
    });
  };

  const form = useFormik<SheetValues>({
    initialValues: draft ?? {
      unit: defaultUnit,
      dateText: todayText,
      gaugeName: '',
      retuned: false,
      textByComponentId: {},
    },
    validationSchema: object({
      dateText: dateFormat.schema,
      gaugeName: createTextSchema(formatter, 'name'),
      textByComponentId: mixed().test((_value, {parent, createError}) => {
        const message = formatReadingsError(parent);
        // A function, because yup would expand `${...}` in a stay's label.
        return message === undefined || createError({message: () => message});
      }),
    }),
    onSubmit: saveSheet,
  });

  const {values} = form;
  useEffect(() => {
    const hasInput =
      Object.values(values.textByComponentId).some(text => text !== '') ||
      values.gaugeName !== '' ||
      values.retuned ||
      values.dateText !== todayText;
    if (!isSavedRef.current) {
      dispatch(
        hasInput
          ? sheetDraftChanged({...values, boatId})
          : sheetDraftCleared(boatId),
      );
    }
  }, [boatId, dispatch, todayText, values]);

  return form;
};
