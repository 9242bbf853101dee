import {useContext} from 'react';
import {Keyboard} from 'react-native';
import {InvalidFieldsContext} from '../../components/forms/invalidFields';
import {useFormatter, useShowToast} from '../../helpers/services';
import {useStoreDispatch} from '../../store/hooks';
import {goToItem} from '../../store/inspections/editInspection';
import type {InspectionRun} from './inspectionRun';
import {messages} from './messages';

interface PageNavigation {
  /** Runs `leave`, unless that would lose the text of an invalid field. */
  leavePage: (leave: () => unknown) => void;
  showPage: (itemIndex: number) => void;
}

export const usePageNavigation = ({
  inspection,
}: InspectionRun): PageNavigation => {
  const dispatch = useStoreDispatch();
  const {formatText} = useFormatter();
  const showToast = useShowToast();
  const invalidFields = useContext(InvalidFieldsContext);

  const leavePage = (leave: () => unknown): void => {
    if (invalidFields.size > 0) {
      showToast({text: formatText(messages.fixField)});
      return;
    }
    Keyboard.dismiss();
    leave();
  };

  return {
    leavePage,
    showPage: itemIndex =>
      leavePage(() => dispatch(goToItem(inspection.id, itemIndex))),
  };
};
