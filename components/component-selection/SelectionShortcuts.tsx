import type {FC} from 'react';
import {Chip} from '../forms/Chip';
import {useSelectionField} from '../forms/useSelectionField';
import {WrapRow} from '../layout/Stack';
import {isShroud, isStay} from '../../domain/componentKinds';
import type {Rig} from '../../domain/records/inspection';
import {includeSwages} from '../../domain/replacement';
import {useFormatter} from '../../helpers/services';
import {formatMastName} from '../../i18n/componentNames';
import {messages} from './messages';

const OPTIONAL_FITTING_KINDS = ['turnbuckle', 'toggle', 'chainplate'] as const;

/** Chips that tick many components at once. */
export const SelectionShortcuts: FC<{rig: Rig}> = ({
  rig: {masts, components},
}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const {isSelected, setSelected} = useSelectionField('componentIds');
  const stays = components.filter(isStay);

  const stayShortcuts = [
    {label: formatText(messages.allStays), targets: stays},
    {label: formatText(messages.allShrouds), targets: stays.filter(isShroud)},
    ...(masts.length > 1 ? masts : []).map(mast => ({
      label: formatText(messages.mastStays, {
        mast: formatMastName(formatter, mast),
      }),
      targets: stays.filter(({mastId}) => mastId === mast.id),
    })),
  ].map(({label, targets}) => ({
    label,
    targets: includeSwages(targets, components),
  }));

  const fittingShortcuts = OPTIONAL_FITTING_KINDS.map(fittingKind => ({
    label: formatText(messages[fittingKind]),
    targets: components.filter(
      ({kind, stayId}) =>
        kind === fittingKind && stayId && isSelected([{id: stayId}]),
    ),
  }));

  return (
    <WrapRow>
      {[...stayShortcuts, ...fittingShortcuts]
        .filter(({targets}) => targets.length > 0)
        .map(({label, targets}) => (
          <Chip
            key={label}
            role="checkbox"
            label={label}
            checked={isSelected(targets)}
            onPress={() => setSelected(targets, !isSelected(targets))}
          />
        ))}
    </WrapRow>
  );
};
