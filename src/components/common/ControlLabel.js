import {StyleSheet, View} from 'react-native';
import Text from './Text';

/** The text beside a checkbox or switch. It is never truncated. */
const ControlLabel = ({label, description, isDisabled}) => (
  <View style={styles.label}>
    <Text variant="bodyMedium" color={isDisabled ? 'textSecondary' : 'text'}>
      {label}
    </Text>
    {description ? (
      <Text variant="caption" color="textSecondary">
        {description}
      </Text>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  label: {flex: 1},
});

export default ControlLabel;
