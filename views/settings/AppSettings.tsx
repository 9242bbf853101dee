import type {FC} from 'react';
import {BackupSection} from '../../components/backup/BackupSection';
import {createOptions} from '../../components/forms/option';
import {RadioControl} from '../../components/forms/RadioControl';
import {PageScroll} from '../../components/layout/PageScroll';
import {PageSection} from '../../components/layout/PageSection';
import {Screen} from '../../components/layout/Screen';
import {ListRow} from '../../components/ListRow';
import {THEME_PREFERENCES, UNIT_SYSTEMS} from '../../domain/records/settings';
import {TENSION_UNITS} from '../../domain/records/tension';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {useUnitSystem} from '../../helpers/useUnitSystem';
import {commonMessages} from '../../i18n/commonMessages';
import {tensionUnitMessages} from '../../i18n/vocabulary';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectSetting, settingsChanged} from '../../store/settings';
import {messages} from './messages';

const WARNING_YEAR_CHOICES = [1, 2, 3, 5];

export const AppSettings: FC = () => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const dispatch = useStoreDispatch();
  const {openScreen} = useNavigation();
  const warningYears = useStoreSelector(state =>
    selectSetting(state, 'warningYears'),
  );
  const tensionUnit = useStoreSelector(state =>
    selectSetting(state, 'tensionUnit'),
  );
  const theme = useStoreSelector(state => selectSetting(state, 'theme'));
  const unitSystem = useUnitSystem();

  return (
    <Screen title={formatText(commonMessages.settings)}>
      <PageScroll>
        <PageSection title={formatText(messages.preferences)} gap="lg">
          <RadioControl
            label={formatText(messages.warningThreshold)}
            hint={formatText(messages.warningHint)}
            options={WARNING_YEAR_CHOICES.map(count => ({
              value: count,
              label: formatText(messages.years, {count}),
            }))}
            value={warningYears}
            onChange={value => dispatch(settingsChanged({warningYears: value}))}
          />
          <RadioControl
            label={formatText(messages.tensionUnits)}
            hint={formatText(messages.tensionHint)}
            options={createOptions(
              formatter,
              TENSION_UNITS,
              tensionUnitMessages,
            )}
            value={tensionUnit}
            onChange={value => dispatch(settingsChanged({tensionUnit: value}))}
          />
          <RadioControl
            label={formatText(messages.lengthUnits)}
            options={createOptions(formatter, UNIT_SYSTEMS, messages)}
            value={unitSystem}
            onChange={value => dispatch(settingsChanged({unitSystem: value}))}
          />
          <RadioControl
            label={formatText(messages.theme)}
            options={createOptions(formatter, THEME_PREFERENCES, messages)}
            value={theme}
            onChange={value => dispatch(settingsChanged({theme: value}))}
          />
        </PageSection>
        <BackupSection />
        <ListRow
          title={formatText(messages.about)}
          description={formatText(messages.aboutDescription)}
          onPress={() => openScreen('About', {})}
        />
      </PageScroll>
    </Screen>
  );
};
