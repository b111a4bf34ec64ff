import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet, View} from 'react-native';
import {SIZES, SPACING, TILE_SIZES} from '~theme';
import Button from './Button';
import IconTile from './IconTile';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

/**
 * `action` and `secondaryAction` hold Button props. The prompt fills a screen's
 * body, or one row of a SectionCard when `isCompact`.
 */
const EmptyListPrompt = ({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
  isCompact,
}) =>
  isCompact ? (
    <Row gap="lg" style={styles.compact}>
      <IconTile icon={icon} tone={tone} size={TILE_SIZES.lg} isRound />
      <View style={styles.compactTexts}>
        <Text variant="bodyMedium">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
        {action && (
          <Button
            variant="link"
            icon={Plus}
            style={styles.compactAction}
            {...action}
          />
        )}
      </View>
    </Row>
  ) : (
    <Stack gap="lg" align="center" style={styles.prompt}>
      <IconTile icon={icon} tone={tone} size={TILE_SIZES.xl} isRound />
      <Stack gap="xs">
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Stack>
      {action && <Button icon={Plus} style={styles.action} {...action} />}
      {secondaryAction && <Button variant="link" {...secondaryAction} />}
    </Stack>
  );

const styles = StyleSheet.create({
  compact: {paddingVertical: SPACING.xl},
  compactTexts: {flex: 1, alignItems: 'flex-start'},
  compactAction: {marginBottom: -SPACING.md},
  prompt: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: SIZES.maxDialogWidth,
    paddingHorizontal: SPACING.xl,
    paddingVertical: 2 * SPACING.xxl,
  },
  action: {paddingHorizontal: SPACING.xl},
});

export default EmptyListPrompt;
