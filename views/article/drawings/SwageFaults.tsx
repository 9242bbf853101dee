import type {FC, PropsWithChildren} from 'react';
import {G, Path, Rect} from 'react-native-svg';
import {useFormatter} from '../../../helpers/services';
import {useColors} from '../../../helpers/theme';
import {drawingMessages} from '../messages';
import {Canvas} from './Canvas';
import {Label} from './Label';

const STRAIGHT_SLEEVE = 'M-9 62 H9 L12 67 V160 L7 170 H-7 L-12 160 V67 Z';
const CURVED_SLEEVE =
  'M-9 60 L9 63 L12 68 Q-4 114 12 160 L7 170 H-7 L-12 163 Q-28 114 -12 64 Z';
const STRANDS = `M-6 4 ${'l12 14 m-12 -8 '.repeat(9)}`;
const THREADS = `M-6 174 ${'l12 2 m-12 2 '.repeat(6)}`;

interface SwageProps {
  x: number;
  label: string;
  sleevePath?: string;
}

const Swage: FC<PropsWithChildren<SwageProps>> = ({
  x,
  label,
  sleevePath = STRAIGHT_SLEEVE,
  children,
}) => {
  const colors = useColors();
  return (
    <G transform={`translate(${x} 0)`}>
      <G stroke={colors.secondaryText}>
        <Rect x={-6} y={4} width={12} height={62} fill={colors.background} />
        <Rect x={-6} y={168} width={12} height={32} fill={colors.background} />
        <Path d={STRANDS} />
        <Path d={THREADS} />
        <Path d={sleevePath} fill={colors.divider} strokeWidth={1.5} />
      </G>
      {children}
      <Label text={label} x={0} y={220} anchor="middle" />
    </G>
  );
};

export const SwageFaults: FC = () => {
  const colors = useColors();
  const {formatText} = useFormatter();
  const faultColor = colors.condition.poor.solid;
  return (
    <Canvas height={242}>
      <Swage x={62} label={formatText(drawingMessages.sound)} />
      <Swage x={132} label={formatText(drawingMessages.lengthwiseCrack)}>
        <Path
          d="M1 62 l-2 10 l3 8 l-3 11 l2 9 l-1 12"
          stroke={faultColor}
          strokeWidth={2}
        />
      </Swage>
      <Swage x={202} label={formatText(drawingMessages.crosswiseCrack)}>
        <Path
          d="M-12 140 l5 3 l4 -3 l5 3 l5 -1"
          stroke={faultColor}
          strokeWidth={2}
        />
      </Swage>
      <Swage
        x={274}
        label={formatText(drawingMessages.curved)}
        sleevePath={CURVED_SLEEVE}>
        <Path d="M13 68 Q-3 114 13 160 Z" fill={faultColor} />
        <Rect
          x={13}
          y={50}
          width={12}
          height={128}
          fill={colors.actionTint}
          stroke={colors.action}
        />
        <Path d={`M13 58 ${'h5 m-5 8 '.repeat(15)}`} stroke={colors.action} />
      </Swage>
      <Label
        text={formatText(drawingMessages.rim)}
        x={34}
        y={54}
        anchor="end"
        target={[53, 62]}
      />
    </Canvas>
  );
};
