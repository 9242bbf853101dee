import {useField} from 'formik';
import {useMemo, type FC} from 'react';
import {View} from 'react-native';
import {Icon} from '../../../components/icons/Icon';
import {PageScroll} from '../../../components/layout/PageScroll';
import {WrapRow} from '../../../components/layout/Stack';
import {RigSketch} from '../../../components/rig-diagram/RigSketch';
import {Touchable} from '../../../components/Touchable';
import {Typography} from '../../../components/Typography';
import {RIG_TYPES, type RigType} from '../../../domain/records/boat';
import {createTypicalRig} from '../../../domain/rig/preview';
import {useFormatter} from '../../../helpers/services';
import {
  CORNER_RADIUS,
  createThemedStyles,
  SPACING,
  useColors,
} from '../../../helpers/theme';
import {rigTypeMessages} from '../../../i18n/vocabulary';
import {rigTypeHelpMessages, stepMessages} from '../messages';

const useThemedStyles = createThemedStyles(colors => ({
  grid: {alignItems: 'stretch'},
  tile: {
    borderColor: colors.divider,
    borderRadius: CORNER_RADIUS,
    borderWidth: 2,
    flexBasis: 128,
    flexGrow: 1,
    padding: SPACING.sm,
  },
  checkedTile: {borderColor: colors.action},
  checkMark: {left: SPACING.sm, position: 'absolute', top: SPACING.sm},
  text: {textAlign: 'center'},
}));

const RigTypeTile: FC<{rigType: RigType}> = ({rigType}) => {
  const styles = useThemedStyles();
  const colors = useColors();
  const {formatText} = useFormatter();
  const [{value}, , {setValue}] = useField<RigType>('rigType');
  const rig = useMemo(() => createTypicalRig(rigType), [rigType]);
  const isChecked = value === rigType;
  const name = formatText(rigTypeMessages[rigType]);
  const description = formatText(rigTypeHelpMessages[rigType]);

  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      aria-label={name}
      accessibilityHint={description}
      onPress={() => setValue(rigType)}
      style={[styles.tile, isChecked && styles.checkedTile]}>
      <RigSketch rig={rig} height={104} />
      <Typography variant="strong" style={styles.text}>
        {name}
      </Typography>
      <Typography variant="secondary" style={styles.text}>
        {description}
      </Typography>
      {isChecked && (
        <View style={styles.checkMark}>
          <Icon name="check" color={colors.action} />
        </View>
      )}
    </Touchable>
  );
};

export const RigTypeStep: FC = () => {
  const styles = useThemedStyles();
  const title = useFormatter().formatText(stepMessages.rigType);
  return (
    <PageScroll>
      <Typography variant="title">{title}</Typography>
      <WrapRow role="radiogroup" aria-label={title} style={styles.grid}>
        {RIG_TYPES.map(rigType => (
          <RigTypeTile key={rigType} rigType={rigType} />
        ))}
      </WrapRow>
    </PageScroll>
  );
};
