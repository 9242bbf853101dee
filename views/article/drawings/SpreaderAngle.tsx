import type {FC, PropsWithChildren} from 'react';
import {G, Path} from 'react-native-svg';
import {useFormatter} from '../../../helpers/services';
import {useColors} from '../../../helpers/theme';
import {drawingMessages} from '../messages';
import {Canvas} from './Canvas';
import {Label} from './Label';

interface SpreaderProps {
  mastX: number;
  tipY: number;
  label: string;
}

const Spreader: FC<PropsWithChildren<SpreaderProps>> = ({
  mastX,
  tipY,
  label,
  children,
}) => {
  const colors = useColors();
  return (
    <G transform={`translate(${mastX} 0)`}>
      {children}
      <Path
        d={`M0 10 L64 ${tipY} L54 240`}
        stroke={colors.action}
        strokeWidth={2}
      />
      <Path d="M0 4 V240" stroke={colors.text} strokeWidth={7} />
      <Path d={`M0 160 L64 ${tipY}`} stroke={colors.text} strokeWidth={4} />
      <Label text={label} x={32} y={262} anchor="middle" />
    </G>
  );
};

export const SpreaderAngle: FC = () => {
  const {good, poor} = useColors().condition;
  const {formatText} = useFormatter();
  return (
    <Canvas height={270}>
      <Spreader
        mastX={50}
        tipY={150}
        label={formatText(drawingMessages.equalAngles)}>
        <Path
          d="M64 150 L51.5 122.7 A30 30 0 0 0 60.7 179.8 Z"
          fill={good.tint}
          stroke={good.solid}
          strokeWidth={2}
        />
        <Path
          d="M41.4 139.3 l-9 -4.3 M47.3 168.6 l-6.7 7.4"
          stroke={good.solid}
          strokeWidth={2}
        />
      </Spreader>
      <Spreader
        mastX={200}
        tipY={178}
        label={formatText(drawingMessages.drooping)}>
        <Path
          d="M80 166 v36 m-7 -9 l7 9 l7 -9"
          stroke={poor.solid}
          strokeWidth={3}
        />
      </Spreader>
    </Canvas>
  );
};
