import type {FC} from 'react';
import {G, Path, Rect} from 'react-native-svg';
import {useFormatter} from '../../../helpers/services';
import {useColors} from '../../../helpers/theme';
import {kindMessages} from '../../../i18n/vocabulary';
import {drawingMessages} from '../messages';
import {Canvas} from './Canvas';
import {Label} from './Label';

/** The starboard half, with the mast at x = 0. */
const RigSide: FC = () => {
  const colors = useColors();
  return (
    <G>
      <Path
        d="M0 312 Q30 312 60 318 Q58 352 4 360 L2 378 H0"
        fill={colors.divider}
        stroke={colors.outline}
      />
      <Path
        d="M2 16 L36 104 L48 196 V280"
        stroke={colors.action}
        strokeWidth={2.5}
      />
      <Path
        d="M48 196 L2 112 M2 204 L34 282"
        stroke={colors.action}
        strokeWidth={1.5}
      />
      <Path
        d="M0 108 L36 104 M0 200 L48 196"
        stroke={colors.text}
        strokeWidth={3}
      />
      <Path
        d="M48 272 V326 M31 275 L45 309"
        stroke={colors.secondaryText}
        strokeWidth={3}
      />
      <Path
        d="M48 290 V304 M36 287 L41 299"
        stroke={colors.secondaryText}
        strokeWidth={6}
      />
    </G>
  );
};

export const LabeledRig: FC = () => {
  const colors = useColors();
  const {formatText} = useFormatter();
  return (
    <Canvas height={384}>
      <G transform="translate(150 0)">
        <RigSide />
        <G transform="scale(-1 1)">
          <RigSide />
        </G>
        <Rect x={-3} y={10} width={6} height={302} rx={2} fill={colors.text} />
      </G>
      <Label
        text={formatText(drawingMessages.masthead)}
        x={80}
        y={18}
        anchor="end"
        target={[144, 14]}
      />
      <Label
        text={formatText(drawingMessages.spreader, {number: 2})}
        x={80}
        y={90}
        anchor="end"
        target={[130, 105]}
      />
      <Label
        text={formatText(drawingMessages.spreader, {number: 1})}
        x={80}
        y={220}
        anchor="end"
        target={[124, 199]}
      />
      <Label
        text={formatText(kindMessages.swage)}
        x={80}
        y={276}
        anchor="end"
        target={[101, 277]}
      />
      <Label
        text={formatText(kindMessages.turnbuckle)}
        x={80}
        y={301}
        anchor="end"
        target={[100, 297]}
      />
      <Label
        text={formatText(kindMessages.chainplate)}
        x={80}
        y={328}
        anchor="end"
        target={[101, 322]}
      />
      <Label
        text={formatText(drawingMessages.capShroud)}
        x={212}
        y={64}
        target={[169, 60]}
      />
      <Label
        text={formatText(drawingMessages.intermediate)}
        x={212}
        y={158}
        target={[175, 154]}
      />
      <Label
        text={formatText(drawingMessages.tang)}
        x={212}
        y={218}
        target={[154, 207]}
      />
      <Label
        text={formatText(drawingMessages.lowers)}
        x={212}
        y={254}
        target={[171, 250]}
      />
    </Canvas>
  );
};
