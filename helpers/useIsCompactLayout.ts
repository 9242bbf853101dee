import {useWindowDimensions} from 'react-native';

/** The window width, divided by the font scale, that two columns of text need. */
const MIN_REGULAR_WIDTH = 280;

/** True with large text on a small phone. */
export const useIsCompactLayout = (): boolean => {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
};
