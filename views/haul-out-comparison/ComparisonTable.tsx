import {useMemo, useState, type FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Columns} from '../../components/layout/Columns';
import {contentStyles} from '../../components/layout/contentStyles';
import {PageList} from '../../components/layout/PageList';
import {Stack} from '../../components/layout/Stack';
import {Typography} from '../../components/Typography';
import type {CalendarDate} from '../../domain/records/common';
import type {Rig} from '../../domain/records/inspection';
import {compareHaulOuts, type HaulOut} from '../../domain/tension/haulOuts';
import type {ComponentSeries} from '../../domain/tension/series';
import {useFormatter} from '../../helpers/services';
import {SPACING} from '../../helpers/theme';
import {ComparisonRow} from './ComparisonRow';
import {HaulOutPicker} from './HaulOutPicker';
import {messages} from './messages';

const styles = StyleSheet.create({
  header: {paddingBottom: SPACING.sm, paddingTop: SPACING.lg},
  list: {paddingTop: 0},
});

type DatePair = [earlier: CalendarDate, later: CalendarDate];

interface ComparisonTableProps {
  rig: Rig;
  stays: readonly ComponentSeries[];
  haulOuts: readonly HaulOut[];
  initialDates: DatePair;
}

export const ComparisonTable: FC<ComparisonTableProps> = ({
  rig,
  stays,
  haulOuts,
  initialDates,
}) => {
  const {formatText, formatDate} = useFormatter();
  const [[earlierDate, laterDate], setDates] = useState(initialDates);
  // Set while the other date is being chosen.
  const [keptDate, setKeptDate] = useState<CalendarDate>();
  const rows = useMemo(
    () => compareHaulOuts(stays, earlierDate, laterDate),
    [stays, earlierDate, laterDate],
  );

  if (keptDate) {
    return (
      <HaulOutPicker
        haulOuts={haulOuts}
        keptDate={keptDate}
        onSelect={date => {
          setDates(date < keptDate ? [date, keptDate] : [keptDate, date]);
          setKeptDate(undefined);
        }}
        onCancel={() => setKeptDate(undefined)}
      />
    );
  }

  const columns = [
    {
      column: formatText(messages.earlier),
      date: formatDate(earlierDate),
      otherDate: laterDate,
    },
    {
      column: formatText(messages.later),
      date: formatDate(laterDate),
      otherDate: earlierDate,
    },
  ];
  return (
    <>
      <View style={[contentStyles.column, styles.header]}>
        <Columns>
          {columns.map(({column, date, otherDate}) => (
            <Stack key={column} gap="xs">
              <Typography variant="label">{column}</Typography>
              <Button
                variant="secondary"
                label={date}
                accessibilityLabel={formatText(messages.dateButton, {
                  column,
                  date,
                })}
                onPress={() => setKeptDate(otherDate)}
              />
            </Stack>
          ))}
        </Columns>
      </View>
      <PageList
        data={rows}
        contentContainerStyle={styles.list}
        keyExtractor={({component}) => component.id}
        renderItem={({item}) => <ComparisonRow row={item} rig={rig} />}
      />
    </>
  );
};
