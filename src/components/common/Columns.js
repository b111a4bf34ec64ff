import {Children} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SPACING} from '~theme';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

/** Gives each child an equal width, and stacks them at large font scales. */
const Columns = ({gap = 'sm', children}) => {
  const isSideBySide =
    useWindowDimensions().fontScale <= MAX_SIDE_BY_SIDE_FONT_SCALE;
  return (
    <View style={[isSideBySide && styles.row, {gap: SPACING[gap]}]}>
      {Children.map(
        children,
        child =>
          child && <View style={isSideBySide && styles.column}>{child}</View>,
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  column: {flex: 1},
});

export default Columns;
