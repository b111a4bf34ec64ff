import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Icon, Row} from '~components/common';
import {ICON_SIZES, MAX_BAR_FONT_SCALE, SPACING, TYPOGRAPHY} from '~theme';
import GridText from './GridText';

const NARROW_WIDTH = 80;

/** Shows as many lines as fit in `frame`: title, time, status, then client. */
const BlockContent = ({workOrder, timeText, status, color, frame}) => {
  const fontScale = Math.min(
    useWindowDimensions().fontScale,
    MAX_BAR_FONT_SCALE,
  );
  const lineCount = Math.floor(
    (frame.height - SPACING.md) / (TYPOGRAPHY.small.lineHeight * fontScale),
  );
  const icon = status?.icon && (
    <Icon icon={status.icon} size={ICON_SIZES.xxs} color={color} />
  );
  const isNarrow = frame.width < NARROW_WIDTH;
  const hasStatusLine = Boolean(icon) && lineCount >= 3;
  const remainingLineCount = lineCount - (hasStatusLine ? 3 : 2);

  return (
    <View style={styles.content}>
      <Row gap="xs">
        {!hasStatusLine && icon}
        <GridText
          variant={isNarrow ? 'smallStrong' : 'captionStrong'}
          color={color}
          numberOfLines={remainingLineCount >= 2 ? 2 : 1}>
          {workOrder.title}
        </GridText>
      </Row>
      {remainingLineCount >= 0 && <GridText color={color}>{timeText}</GridText>}
      {remainingLineCount >= 1 && (
        <GridText color={color}>{workOrder.clientName}</GridText>
      )}
      {hasStatusLine && (
        <Row gap="xs">
          {icon}
          {!isNarrow && (
            <GridText variant="smallMedium" color={color}>
              {status.label}
            </GridText>
          )}
        </Row>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  content: {
    paddingLeft: SPACING.compact,
    paddingRight: SPACING.xxs,
    paddingTop: SPACING.xs,
  },
});

export default BlockContent;
