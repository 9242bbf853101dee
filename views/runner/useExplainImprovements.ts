import {
  updateComponentRating,
  type DefectAnswer,
} from '../../domain/inspections/answerEdits';
import {listUnexplainedImprovements} from '../../domain/inspections/answerValidation';
import {RATINGS_BY_SCHEME} from '../../domain/inspections/ratings';
import type {AnswerRatings} from '../../domain/records/inspection';
import {useFormatter} from '../../helpers/services';
import {formatComponentName} from '../../i18n/componentNames';
import {formatRating} from '../../i18n/inspectionText';
import {formatLatestRating} from '../../i18n/statusText';
import {useStoreSelector} from '../../store/hooks';
import type {InspectionRun} from './inspectionRun';
import {messages} from './messages';
import {useAskReason} from './useAskReason';

type ExplainImprovements = (
  input: DefectAnswer,
  previous: AnswerRatings | undefined,
) => Promise<DefectAnswer | undefined>;

/** Asks why each red component is now only amber. Undefined means cancelled. */
export const useExplainImprovements = ({
  template,
  rig,
}: InspectionRun): ExplainImprovements => {
  const formatter = useFormatter();
  const askReason = useAskReason();
  const currentRatings = useStoreSelector(state => state.latestRatings);
  const componentsById = useStoreSelector(state => state.components);
  const {formatText} = formatter;
  const {poor} = RATINGS_BY_SCHEME[template.ratingScheme];

  return async (input, previous) => {
    const improvedIds = listUnexplainedImprovements(input, {
      currentRatings,
      previous,
    }).map(({componentId}) => componentId);
    let explained = input;
    for (const component of improvedIds.flatMap(
      id => componentsById[id] ?? [],
    )) {
      const choice = await askReason({
        title: formatText(messages.improveTitle, {
          name: formatComponentName(formatter, component, rig, 'short'),
        }),
        message: formatText(messages.improveMessage, {
          latestRating: formatLatestRating(
            formatter,
            currentRatings[component.id],
          ),
        }),
        keepLabel: formatText(messages.stillRated, {
          rating: formatRating(formatter, poor, template),
        }),
      });
      if (!choice) {
        return undefined;
      }
      const changes = choice === 'keep' ? {rating: poor} : {reason: choice};
      explained = updateComponentRating(explained, component.id, changes);
    }
    return explained;
  };
};
