import Svg, {Path} from 'react-native-svg';
import {useTheme} from '~theme';

const ASPECT_RATIO = 464 / 632;

/** The Crewslip mark, for use on the header colour. */
const Logo = ({height}) => {
  const {colors} = useTheme();
  return (
    <Svg
      width={height * ASPECT_RATIO}
      height={height}
      viewBox="280 196 464 632"
      aria-hidden>
      <Path
        fill={colors.accent}
        d="M336 196H620L744 320V828L666.7 772 589.3 828 512 772 434.7 828 357.3 772 280 828V252A56 56 0 0 1 336 196Z"
      />
      <Path fill={colors.paper} d="M620 196L744 320H652A32 32 0 0 1 620 288Z" />
      <Path
        fill={colors.onAccent}
        stroke={colors.onAccent}
        strokeWidth={14}
        strokeLinejoin="round"
        d="M650 444A148 148 0 1 0 650 588H486L444 516 486 444Z"
      />
    </Svg>
  );
};

export default Logo;
