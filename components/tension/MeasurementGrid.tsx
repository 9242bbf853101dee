import {useMemo, type FC, type ReactNode} from 'react';
import {pairBySide} from '../../domain/componentOrder';
import type {Id} from '../../domain/records/common';
import type {Component} from '../../domain/records/component';
import {useFocusChain} from '../forms/useFocusChain';
import {Columns} from '../layout/Columns';
import {Stack} from '../layout/Stack';
import {
  MeasurementControl,
  type MeasurementControlProps,
} from './MeasurementControl';

interface MeasurementGridProps extends Pick<
  MeasurementControlProps,
  'rig' | 'format' | 'keyboardType' | 'onChangeText'
> {
  components: readonly Component[];
  textByComponentId: Record<Id, string>;
  /** Focuses the first field. */
  autoFocus?: boolean;
  /** The content under a component's field. */
  renderDetails: (component: Component, text: string) => ReactNode;
}

/** One field per component, port beside starboard. */
export const MeasurementGrid: FC<MeasurementGridProps> = ({
  components,
  textByComponentId,
  autoFocus = false,
  renderDetails,
  ...controlProps
}) => {
  const {rig} = controlProps;
  const rows = useMemo(
    () => pairBySide(components, rig.components),
    [components, rig],
  );
  const orderedComponents = rows.flat();
  const focusChain = useFocusChain(orderedComponents.length);

  return (
    <Stack gap="xl">
      {rows.map(row => (
        <Columns key={row[0]?.id}>
          {row.map(component => {
            const index = orderedComponents.indexOf(component);
            const text = textByComponentId[component.id] ?? '';
            return (
              <Stack key={component.id} gap="xs">
                <MeasurementControl
                  component={component}
                  text={text}
                  autoFocus={autoFocus && index === 0}
                  {...focusChain[index]}
                  {...controlProps}
                />
                {renderDetails(component, text)}
              </Stack>
            );
          })}
        </Columns>
      ))}
    </Stack>
  );
};
