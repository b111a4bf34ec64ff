import {Text as NativeText, StyleSheet} from 'react-native';
import {TYPOGRAPHY, useColor} from '~theme';

/** `variant` is a key of TYPOGRAPHY and `color` a key of the theme's colours. */
const Text = ({variant = 'body', color = 'text', align, style, ...props}) => {
  const appearance = {color: useColor(color), textAlign: align};
  return (
    <NativeText
      style={[styles.text, TYPOGRAPHY[variant], appearance, style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  // flexShrink makes text wrap inside a row instead of overflowing it.
  text: {flexShrink: 1, includeFontPadding: false},
});

export default Text;
