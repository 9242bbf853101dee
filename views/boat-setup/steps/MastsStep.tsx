import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {RadioControl} from '../../../components/forms/RadioControl';
import {PageScroll} from '../../../components/layout/PageScroll';
import {Stack} from '../../../components/layout/Stack';
import {RigSketch} from '../../../components/rig-diagram/RigSketch';
import {Typography} from '../../../components/Typography';
import {
  canHaveUnstayedMasts,
  getMastKey,
  isStayedMast,
  MAST_COUNT_RANGES,
  SPREADER_COUNTS,
  type MastLayout,
  type RigLayout,
} from '../../../domain/rig/layout';
import {useFormatter} from '../../../helpers/services';
import {messages, stepMessages} from '../messages';
import {formatMastTitle} from '../plannedText';
import type {SetupValues} from '../setupValues';
import type {StepProps} from '../useDraft';

const MastFields: FC<{mast: MastLayout; layout: RigLayout}> = ({
  mast,
  layout,
}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const {setFieldValue} = useFormikContext<SetupValues>();
  const mastKey = getMastKey(mast);
  const title = formatMastTitle(formatter, mast);
  return (
    <Stack role="group" aria-label={title} gap="sm">
      {layout.masts.length > 1 && (
        <Typography variant="heading">{title}</Typography>
      )}
      {canHaveUnstayedMasts(layout.rigType) && (
        <RadioControl
          label={formatText(messages.mastSupport)}
          options={[
            {value: true, label: formatText(messages.stayed)},
            {value: false, label: formatText(messages.unstayed)},
          ]}
          value={isStayedMast(mast)}
          onChange={hasStays =>
            setFieldValue(`hasStaysByMast.${mastKey}`, hasStays)
          }
        />
      )}
      {isStayedMast(mast) && (
        <RadioControl
          label={formatText(messages.spreaderCount)}
          options={SPREADER_COUNTS.map(count => ({
            value: count,
            label: formatText(messages.spreaders, {count}),
          }))}
          value={mast.spreaderCount}
          onChange={count =>
            setFieldValue(`spreaderCountsByMast.${mastKey}`, count)
          }
        />
      )}
    </Stack>
  );
};

export const MastsStep: FC<StepProps> = ({draft: {plan, rig}}) => {
  const {formatText} = useFormatter();
  const {setFieldValue} = useFormikContext<SetupValues>();
  const {min, max} = MAST_COUNT_RANGES[plan.rigType];
  const mastCounts = Array.from(
    {length: max - min + 1},
    (_, index) => min + index,
  );
  return (
    <PageScroll>
      <Typography variant="title">{formatText(stepMessages.masts)}</Typography>
      <RigSketch rig={rig} height={200} />
      {mastCounts.length > 1 && (
        <RadioControl
          label={formatText(messages.mastCount)}
          hint={
            plan.rigType === 'junk' ? formatText(messages.junkHelp) : undefined
          }
          options={mastCounts.map(count => ({
            value: count,
            label: formatText(messages.masts, {count}),
          }))}
          value={plan.masts.length}
          onChange={count => setFieldValue('mastCount', count)}
        />
      )}
      {plan.masts.map(mast => (
        <MastFields key={getMastKey(mast)} mast={mast} layout={plan} />
      ))}
    </PageScroll>
  );
};
