import {useStore} from 'react-redux';
import type {ChecklistTemplate} from '../../domain/records/checklist';
import type {Id} from '../../domain/records/common';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {useConfirm} from '../../helpers/useConfirm';
import {useStoreDispatch} from '../../store/hooks';
import {startInspection} from '../../store/inspections/startInspection';
import {selectSetting, settingsChanged} from '../../store/settings';
import type {RootState} from '../../store/types';
import {messages} from './messages';
import {useCloseOpenInspection} from './useCloseOpenInspection';

/** State is read on the tap, so answers in the runner do not re-render the tab. */
export const useStartInspection = (
  boatId: Id,
): ((template: ChecklistTemplate) => Promise<void>) => {
  const {getState} = useStore<RootState>();
  const dispatch = useStoreDispatch();
  const {formatText} = useFormatter();
  const {openScreen} = useNavigation();
  const askToConfirm = useConfirm();
  const closeOpenInspection = useCloseOpenInspection(boatId);

  const confirmInsuranceNotice = async ({
    ratingScheme,
  }: ChecklistTemplate): Promise<boolean> => {
    const hasSeenNotice = selectSetting(getState(), 'hasSeenInsuranceNotice');
    if (ratingScheme !== 'threeState' || hasSeenNotice) {
      return true;
    }
    const isConfirmed = await askToConfirm({
      title: formatText(messages.noticeTitle),
      message: formatText(messages.noticeMessage),
      confirmLabel: formatText(messages.noticeStart),
    });
    if (isConfirmed) {
      dispatch(settingsChanged({hasSeenInsuranceNotice: true}));
    }
    return isConfirmed;
  };

  return async template => {
    if (
      (await confirmInsuranceNotice(template)) &&
      (await closeOpenInspection())
    ) {
      const result = dispatch(
        startInspection({boatId, templateId: template.id}),
      );
      if (result.ok) {
        await openScreen('Runner', {inspectionId: result.value});
      }
    }
  };
};
