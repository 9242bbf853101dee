import {useField} from 'formik';
import type {FC} from 'react';
import {CheckboxField} from '../../components/forms/CheckboxField';
import {Chip} from '../../components/forms/Chip';
import {FieldFrame} from '../../components/forms/FieldFrame';
import {TextField} from '../../components/forms/TextField';
import {WrapRow} from '../../components/layout/Stack';
import {ITEM_TARGETS, type ItemTarget} from '../../domain/records/checklist';
import {useFormatter} from '../../helpers/services';
import {targetMessages} from '../../i18n/vocabulary';
import {messages} from './messages';

export const TargetsField: FC = () => {
  const {formatText} = useFormatter();
  const [{value: targets}, , {setValue}] = useField<ItemTarget[]>('appliesTo');
  return (
    <FieldFrame
      label={formatText(messages.targets)}
      hint={formatText(messages.targetsHint)}>
      <WrapRow>
        {ITEM_TARGETS.map(target => (
          <Chip
            key={target}
            role="checkbox"
            label={formatText(targetMessages[target])}
            checked={targets.includes(target)}
            onPress={() =>
              setValue(
                targets.includes(target)
                  ? targets.filter(other => other !== target)
                  : [...targets, target],
              )
            }
          />
        ))}
      </WrapRow>
    </FieldFrame>
  );
};

export const SectionField: FC<{canRename: boolean}> = ({canRename}) => {
  const {formatText} = useFormatter();
  const [{value}, {initialValue}] = useField<string>('section');
  return (
    <>
      <TextField name="section" label={formatText(messages.section)} />
      {canRename && value !== initialValue && (
        <CheckboxField
          name="renamesSection"
          label={formatText(messages.renameSection)}
        />
      )}
    </>
  );
};
