import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import {MAX_BAR_FONT_SCALE, SPACING} from '~theme';
import HeaderSurface from './HeaderSurface';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

/** The title is large unless `onBack` or `onClose` adds a leading button. */
const ScreenHeader = ({title, subtitle, onBack, onClose, actions}) => {
  const onLeave = onBack ?? onClose;
  return (
    <HeaderSurface>
      <Row>
        {onLeave && (
          <IconButton
            icon={onBack ? ArrowLeft : X}
            label={onBack ? 'Back' : 'Close'}
            color="onHeader"
            style={styles.leaveButton}
            onPress={onLeave}
          />
        )}
        <View style={styles.titles}>
          <Text
            role="heading"
            variant={onLeave ? 'heading' : 'title'}
            color="onHeader"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="caption"
              color="onHeaderSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </Row>
    </HeaderSurface>
  );
};

const styles = StyleSheet.create({
  leaveButton: {marginLeft: -SPACING.md, marginRight: -SPACING.xxs},
  titles: {flex: 1, minHeight: 48, justifyContent: 'center'},
});

export default ScreenHeader;
