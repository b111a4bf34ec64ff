import {ActivityIndicator, StyleSheet} from 'react-native';
import {SPACING, useColor} from '~theme';
import Stack from './Stack';
import Text from './Text';

const LoadingView = ({label = 'Loading…'}) => {
  const color = useColor('primary');

  return (
    <Stack align="center" style={styles.view}>
      <ActivityIndicator size="large" color={color} aria-hidden />
      <Text color="textSecondary" align="center">
        {label}
      </Text>
    </Stack>
  );
};

const styles = StyleSheet.create({
  view: {flexGrow: 1, justifyContent: 'center', padding: SPACING.xxl},
});

export default LoadingView;
