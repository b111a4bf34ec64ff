import {StyleSheet, View} from 'react-native';
import {SPACING} from '~theme';
import Text from './Text';

/** Puts `label` above a control, and its `error` text or `hint` below. */
const FieldFrame = ({label, hint, error, children, ref}) => (
  <View ref={ref} collapsable={false} style={styles.frame}>
    {label ? <Text variant="captionMedium">{label}</Text> : null}
    {children}
    {error ? (
      <Text role="alert" aria-live="polite" variant="caption" color="error">
        {error}
      </Text>
    ) : null}
    {hint && !error ? (
      <Text variant="caption" color="textSecondary">
        {hint}
      </Text>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  frame: {gap: SPACING.compact},
});

export default FieldFrame;
