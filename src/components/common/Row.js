import {StyleSheet, View} from 'react-native';
import {SPACING} from '~theme';

/** A horizontal layout. `gap` is a key of SPACING. */
const Row = ({gap = 'sm', align = 'center', justify, style, ...props}) => (
  <View
    style={[
      styles.row,
      {gap: SPACING[gap], alignItems: align, justifyContent: justify},
      style,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
});

export default Row;
