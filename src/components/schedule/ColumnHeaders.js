import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {Avatar, Row} from '~components/common';
import {UNASSIGNED_COLUMN_ID} from '~domain/schedule/columns';
import {getFirstName} from '~domain/text';
import {createThemedStyles, SPACING, TILE_SIZES} from '~theme';
import GridText from './GridText';
import {GUTTER_WIDTH} from './metrics';

/** Stays above the grid and follows its horizontal `scrollOffset`. */
const ColumnHeaders = ({columns, columnWidth, scrollOffset}) => {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{translateX: -scrollOffset.get()}],
  }));

  return (
    <View style={styles.bar}>
      <View style={styles.viewport}>
        <Animated.View
          style={[
            styles.headers,
            {width: columns.length * columnWidth},
            animatedStyle,
          ]}>
          {columns.map(({id, name, isBookable}) => (
            <Row
              key={id}
              gap="xs"
              style={[styles.header, {width: columnWidth}]}>
              {isBookable && id !== UNASSIGNED_COLUMN_ID && (
                <Avatar name={name} size={TILE_SIZES.xs} />
              )}
              <View style={styles.texts}>
                <GridText aria-label={name} variant="captionMedium">
                  {getFirstName(name)}
                </GridText>
                {!isBookable && <GridText color="error">Off the crew</GridText>}
              </View>
            </Row>
          ))}
        </Animated.View>
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  bar: {
    paddingLeft: GUTTER_WIDTH,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  viewport: {overflow: 'hidden'},
  headers: {flexDirection: 'row'},
  header: {height: 46, paddingLeft: SPACING.compact},
  texts: {flex: 1, paddingHorizontal: SPACING.xxs},
}));

export default ColumnHeaders;
