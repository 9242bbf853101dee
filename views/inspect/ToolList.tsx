import {useState, type FC} from 'react';
import {StyleSheet} from 'react-native';
import {Icon} from '../../components/icons/Icon';
import {Touchable} from '../../components/Touchable';
import {Typography} from '../../components/Typography';
import {useFormatter} from '../../helpers/services';
import {SPACING, useColors} from '../../helpers/theme';
import {joinDetails} from '../../i18n/joinText';
import {messages} from './messages';

const styles = StyleSheet.create({
  row: {
    alignItems: 'baseline',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  text: {flex: 1},
});

/** One line until it is tapped, and then one tool a line. */
export const ToolList: FC<{tools: readonly string[]}> = ({tools}) => {
  const {formatText} = useFormatter();
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const toolsText = isExpanded
    ? tools.map(tool => `\n• ${tool}`).join('')
    : joinDetails(tools);
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.row}>
      <Typography
        variant="secondary"
        numberOfLines={isExpanded ? undefined : 1}
        style={styles.text}>
        {formatText(messages.tools, {tools: toolsText})}
      </Typography>
      <Icon name={isExpanded ? 'up' : 'down'} size={14} color={colors.action} />
    </Touchable>
  );
};
