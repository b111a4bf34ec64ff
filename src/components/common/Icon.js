import {View} from 'react-native';
import {useColor} from '~theme';

/** Draws a decorative Lucide `icon` in a theme colour. */
const Icon = ({
  icon: LucideIcon,
  size = 20,
  color = 'text',
  strokeWidth = 2,
}) => (
  <View aria-hidden>
    <LucideIcon size={size} color={useColor(color)} strokeWidth={strokeWidth} />
  </View>
);

export default Icon;
