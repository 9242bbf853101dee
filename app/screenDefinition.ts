import type {ComponentType} from 'react';
import type {Presentation} from '../device/ports/navigation';
import type {ScreenName, ScreenParams} from '../device/ports/screens';

export interface ScreenDefinition<TName extends ScreenName> {
  /** Receives the screen's params as props. */
  component: ComponentType<ScreenParams[TName]>;
  presentation: Presentation;
}

export type ScreenDefinitions = {
  [TName in ScreenName]: ScreenDefinition<TName>;
};
