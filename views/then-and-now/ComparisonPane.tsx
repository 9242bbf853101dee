import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/icons/IconButton';
import {ZoomablePhoto} from '../../components/photos/ZoomablePhoto';
import {Typography} from '../../components/Typography';
import type {Photo} from '../../domain/records/photo';
import {useFormatter} from '../../helpers/services';
import {SPACING} from '../../helpers/theme';
import {messages} from './messages';

const styles = StyleSheet.create({
  pane: {flex: 1},
  widePane: {flexDirection: 'column-reverse'},
  header: {alignItems: 'center', padding: SPACING.xs},
  stepper: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  position: {flexShrink: 1},
});

interface ComparisonPaneProps {
  side: string;
  /** A wide pane has room for its date between the arrows. */
  isWide: boolean;
  /** Oldest first. */
  photos: readonly Photo[];
  index: number;
  minIndex: number;
  maxIndex: number;
  onIndexChange: (index: number) => void;
}

export const ComparisonPane: FC<ComparisonPaneProps> = ({
  side,
  isWide,
  photos,
  index,
  minIndex,
  maxIndex,
  onIndexChange,
}) => {
  const {formatText, formatDate} = useFormatter();
  const photo = photos[index];
  if (!photo) {
    return null;
  }
  const header = (
    <View style={styles.header}>
      <Typography variant="heading">{side}</Typography>
      <Typography variant="secondary" numberOfLines={1}>
        {formatDate(photo.takenAt)}
      </Typography>
    </View>
  );
  const position = (
    <Typography variant="secondary" numberOfLines={1} style={styles.position}>
      {formatText(messages.position, {number: index + 1, count: photos.length})}
    </Typography>
  );
  return (
    <View
      role="group"
      aria-label={side}
      style={[styles.pane, isWide && styles.widePane]}>
      {!isWide && header}
      <ZoomablePhoto key={photo.id} photo={photo} image={photo.original} />
      <View style={styles.stepper}>
        <IconButton
          icon="left"
          label={formatText(messages.older, {side})}
          disabled={index <= minIndex}
          onPress={() => onIndexChange(index - 1)}
        />
        {isWide ? header : position}
        <IconButton
          icon="right"
          label={formatText(messages.newer, {side})}
          disabled={index >= maxIndex}
          onPress={() => onIndexChange(index + 1)}
        />
      </View>
    </View>
  );
};
