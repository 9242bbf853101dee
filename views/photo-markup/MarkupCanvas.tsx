import {useRef, useState, type FC} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector, State} from 'react-native-gesture-handler';
import {PhotoFileImage} from '../../components/photos/PhotoFileImage';
import {useStageLayout} from '../../components/photos/useStageLayout';
import type {Point} from '../../domain/diagram/geometry';
import {getCanvasSize, type Trace} from '../../domain/photos/marks';
import {
  applyTrace,
  listMarks,
  type Markup,
  type Pen,
} from '../../domain/photos/markup';
import type {StoredImage} from '../../domain/records/photo';
import {useFormatter} from '../../helpers/services';
import {MarkLayer} from './MarkLayer';
import {messages} from './messages';

interface MarkupCanvasProps {
  image: StoredImage;
  markup: Markup;
  pen: Pen;
  onChange: (markup: Markup) => void;
}

const clampFraction = (fraction: number): number =>
  Math.min(Math.max(fraction, 0), 1);

/** Holds the touch in progress, so that a move renders only the canvas. */
export const MarkupCanvas: FC<MarkupCanvasProps> = ({
  image,
  markup,
  pen,
  onChange,
}) => {
  const {formatText} = useFormatter();
  const {stageProps, fittedSize} = useStageLayout(image);
  const canvas = getCanvasSize(image);
  const [trace, setTrace] = useState<Trace>();
  // Several touch events can arrive between two renders.
  const traceRef = useRef<Trace>(undefined);

  const updateTrace = (nextTrace: Trace | undefined): void => {
    traceRef.current = nextTrace;
    setTrace(nextTrace);
  };

  const extendTrace = ({x, y}: Point): void => {
    const point = {
      x: clampFraction(x / fittedSize.width) * canvas.width,
      y: clampFraction(y / fittedSize.height) * canvas.height,
    };
    updateTrace(traceRef.current ? [...traceRef.current, point] : [point]);
  };

  const drawGesture = Gesture.Pan()
    .withTestId('draw')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(extendTrace)
    .onStart(extendTrace)
    .onUpdate(extendTrace)
    // A tap never activates the gesture, so it ends as failed.
    .onFinalize(({state}) => {
      if (traceRef.current && state !== State.CANCELLED) {
        onChange(applyTrace(markup, pen, traceRef.current));
      }
      updateTrace(undefined);
    });

  const marks = listMarks(
    trace ? applyTrace(markup, pen, trace) : markup,
    pen.color,
  );
  return (
    <View {...stageProps}>
      <GestureDetector gesture={drawGesture}>
        <View
          accessible
          role="img"
          aria-label={formatText(messages.canvas, {count: marks.length})}
          style={fittedSize}>
          <PhotoFileImage fileName={image.fileName} fullSize={image} />
          <MarkLayer marks={marks} canvas={canvas} />
        </View>
      </GestureDetector>
    </View>
  );
};
