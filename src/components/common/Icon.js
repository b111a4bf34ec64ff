import {View} from 'react-native';
import {ICON_SIZES, useColor} from '~theme';

/** Draws a decorative Lucide `icon` in a theme colour. */
const Icon = ({
  icon: LucideIcon,
  size = ICON_SIZES.lg,
  color = 'text',
  strokeWidth = 2,
}) => {
  const strokeColor = useColor(color);

  return (
    <View aria-hidden>
      <LucideIcon size={size} color={strokeColor} strokeWidth={strokeWidth} />
    </View>
  );
};

export default Icon;
