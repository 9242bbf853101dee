import type {FC} from 'react';
import {Circle, G, Path, Rect} from 'react-native-svg';
import {useFormatter} from '../../../helpers/services';
import {useColors} from '../../../helpers/theme';
import {kindMessages} from '../../../i18n/vocabulary';
import {drawingMessages} from '../messages';
import {Canvas} from './Canvas';
import {Label} from './Label';

const BOLT_Y_POSITIONS = [160, 190, 220];

export const ChainplateSection: FC = () => {
  const colors = useColors();
  const {formatText} = useFormatter();
  return (
    <Canvas height={256}>
      <G stroke={colors.secondaryText}>
        <Rect
          x={112}
          y={126}
          width={96}
          height={124}
          fill={colors.background}
        />
        <Path
          d="M12 92 H138 V126 H12 Z M182 92 H308 V126 H182 Z"
          fill={colors.background}
        />
        <Path
          d="M12 94 H138 M182 94 H308 M12 124 H138 M182 124 H308"
          strokeWidth={4}
        />
        <Path
          d="M143 28 A17 17 0 0 1 177 28 V238 H143 Z"
          fill={colors.divider}
          strokeWidth={1.5}
        />
        <Circle
          cx={160}
          cy={30}
          r={7}
          fill={colors.surface}
          strokeWidth={1.5}
        />
        {BOLT_Y_POSITIONS.map(y => (
          <Circle key={y} cx={160} cy={y} r={5} fill={colors.outline} />
        ))}
        <Path
          d="M124 91 L143 82 V91 Z M198 91 L183 83 V91 Z"
          fill={colors.outline}
        />
      </G>
      <Path
        d="M180 66 V124"
        stroke={colors.action}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path
        d="M177 109 l-7 -3 l-6 5 l-6 -4 l-7 3"
        stroke={colors.condition.poor.solid}
        strokeWidth={2.5}
      />
      <Path
        d="M177 126 h7 q1 30 -2 62 q-4 -30 -5 -62 Z"
        fill={colors.condition.poor.solid}
      />
      <Label
        text={formatText(kindMessages.chainplate)}
        x={98}
        y={58}
        anchor="end"
        target={[150, 54]}
      />
      <Label text={formatText(drawingMessages.deck)} x={22} y={114} />
      <Label
        text={formatText(drawingMessages.hiddenCrack)}
        x={98}
        y={156}
        anchor="end"
        target={[149, 112]}
      />
      <Label
        text={formatText(drawingMessages.bulkhead)}
        x={98}
        y={228}
        anchor="end"
        target={[126, 224]}
      />
      <Label
        text={formatText(drawingMessages.waterEntry)}
        x={214}
        y={48}
        target={[184, 74]}
      />
      <Label
        text={formatText(drawingMessages.rustStreak)}
        x={224}
        y={160}
        target={[187, 156]}
      />
    </Canvas>
  );
};
