import type {FC} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {CheckboxControl} from '../../components/forms/CheckboxControl';
import {WrapRow} from '../../components/layout/Stack';
import {LocationControl} from '../../components/ratings/LocationControl';
import {Typography} from '../../components/Typography';
import {
  toggleComponent,
  updateComponentRating,
} from '../../domain/inspections/answerEdits';
import {findComponentRating} from '../../domain/inspections/answers';
import type {Component} from '../../domain/records/component';
import {useFormatter} from '../../helpers/services';
import {
  createThemedStyles,
  getDividerStyle,
  SPACING,
} from '../../helpers/theme';
import {
  formatComponentName,
  type NamingContext,
} from '../../i18n/componentNames';
import {ConditionPanel} from './ConditionPanel';
import {DefectRatingControl} from './DefectRatingControl';
import type {DefectEditorProps} from './inspectionRun';
import {messages} from './messages';

// Scaled with the system text size, so a pair stacks before its words break.
const MIN_CELL_WIDTH = 120;

const useThemedStyles = createThemedStyles(colors => ({
  pair: {
    ...getDividerStyle(colors),
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  cell: {flex: 1},
}));

interface ComponentDefectProps extends DefectEditorProps {
  component: Component;
  namingContext: NamingContext;
}

const ComponentDefect: FC<ComponentDefectProps> = ({
  run,
  answer,
  onChange,
  component,
  namingContext,
}) => {
  const formatter = useFormatter();
  const defect = findComponentRating(answer, component.id);
  if (!defect) {
    return null;
  }
  const name = formatComponentName(formatter, component, namingContext);
  const isFitted = component.status === 'active';
  return (
    <ConditionPanel rating={defect.rating} label={name}>
      <Typography variant="strong">
        {isFitted
          ? name
          : formatter.formatText(messages.removedComponent, {name})}
      </Typography>

      <DefectRatingControl
        name={name}
        template={run.template}
        value={defect.rating}
        onChange={rating =>
          onChange(updateComponentRating(answer, component.id, {rating}))
        }
      />
      <LocationControl
        value={defect.location}
        onChange={location =>
          onChange(updateComponentRating(answer, component.id, {location}))
        }
      />
    </ConditionPanel>
  );
};

interface ComponentPairProps extends Omit<ComponentDefectProps, 'component'> {
  /** A port and a starboard component, or one that has no counterpart. */
  components: readonly Component[];
}

export const ComponentPair: FC<ComponentPairProps> = ({
  components,
  ...defectProps
}) => {
  const {answer, onChange, namingContext} = defectProps;
  const styles = useThemedStyles();
  const {fontScale} = useWindowDimensions();
  const formatter = useFormatter();
  return (
    <View style={styles.pair}>
      <WrapRow>
        {components.map(component => {
          const name = formatComponentName(formatter, component, namingContext);
          return (
            <View
              key={component.id}
              style={[styles.cell, {minWidth: MIN_CELL_WIDTH * fontScale}]}>
              <CheckboxControl
                // The plain words start their own line, so both columns read alike.
                label={name.replace(' (', '\n(')}
                accessibilityLabel={name}
                checked={
                  findComponentRating(answer, component.id) !== undefined
                }
                onChange={() => onChange(toggleComponent(answer, component.id))}
              />
            </View>
          );
        })}
      </WrapRow>
      {components.map(component => (
        <ComponentDefect
          key={component.id}
          component={component}
          {...defectProps}
        />
      ))}
    </View>
  );
};
