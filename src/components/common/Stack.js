import {View} from 'react-native';
import {SPACING} from '~theme';

/** A vertical layout. `gap` is a key of SPACING. */
const Stack = ({gap = 'md', align, style, ...props}) => (
  <View style={[{gap: SPACING[gap], alignItems: align}, style]} {...props} />
);

export default Stack;
