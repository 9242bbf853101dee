import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {LifeLabel} from '../../components/condition/LifeLabel';
import {Icon} from '../../components/icons/Icon';
import {WrapRow} from '../../components/layout/Stack';
import {Touchable} from '../../components/Touchable';
import {Typography} from '../../components/Typography';
import {
  getAgeLimitStatus,
  type ForecastGroup,
  type YearAxis,
} from '../../domain/forecast';
import type {Boat} from '../../domain/records/boat';
import type {CalendarDate} from '../../domain/records/common';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {SPACING, useColors} from '../../helpers/theme';
import {formatComponentCounts} from '../../i18n/componentCounts';
import {formatLifeWithWarning} from '../../i18n/statusText';
import {LifeBar} from './LifeBar';
import {messages} from './messages';

const styles = StyleSheet.create({
  row: {gap: SPACING.xs, paddingTop: SPACING.md},
  heading: {alignItems: 'center', flexDirection: 'row', gap: SPACING.sm},
  text: {flex: 1, gap: 2},
});

interface ForecastRowProps {
  group: ForecastGroup;
  boat: Boat;
  axis: YearAxis;
  today: CalendarDate;
}

export const ForecastRow: FC<ForecastRowProps> = ({
  group: {components, endDate, life},
  boat: {id: boatId, insurerAgeLimitYears},
  axis,
  today,
}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const colors = useColors();
  const {openScreen} = useNavigation();
  const date = formatter.formatInstallDate(endDate);
  const counts = formatComponentCounts(formatter, components);
  const ageLimit = insurerAgeLimitYears
    ? getAgeLimitStatus(components, insurerAgeLimitYears, today)
    : undefined;

  return (
    <Touchable
      aria-label={formatText(messages.groupLabel, {
        components: counts,
        date,
        life: formatLifeWithWarning(formatter, life),
      })}
      onPress={() =>
        openScreen('DueList', {
          boatId,
          title: formatText(messages.endOfLife, {date}),
          recordIds: components.map(({id}) => id),
        })
      }
      style={styles.row}>
      <View style={styles.heading}>
        <View style={styles.text}>
          <WrapRow>
            <Typography variant="strong">{date}</Typography>
            <LifeLabel life={life} />
          </WrapRow>
          <Typography>{counts}</Typography>
        </View>
        <Icon name="right" size={14} color={colors.secondaryText} />
      </View>
      <LifeBar
        axis={axis}
        startDate={today}
        endDate={endDate.date}
        ageLimitDate={ageLimit?.firstDate?.date}
        color={life.state === 'warning' ? colors.alert : colors.action}
      />
    </Touchable>
  );
};
