import {createOptions} from '../../components/forms/option';
import {
  RERATE_REASONS,
  type RerateReason,
} from '../../domain/records/inspection';
import {useFormatter} from '../../helpers/services';
import {useAskChoice} from '../../helpers/useAskChoice';
import {reasonMessages} from '../../i18n/vocabulary';

interface ReasonRequest {
  title: string;
  message: string;
  /** Offers to keep the defect instead of giving a reason. */
  keepLabel?: string;
}

/** Resolves to undefined when the owner cancels. */
export const useAskReason = (): ((
  request: ReasonRequest,
) => Promise<RerateReason | 'keep' | undefined>) => {
  const formatter = useFormatter();
  const askChoice = useAskChoice();
  return ({title, message, keepLabel}) =>
    askChoice<RerateReason | 'keep'>({
      title,
      message,
      options: [
        ...(keepLabel
          ? [{value: 'keep', label: keepLabel, variant: 'primary'} as const]
          : []),
        ...createOptions(formatter, RERATE_REASONS, reasonMessages),
      ],
    });
};
