import {Text} from '~components/common';
import {MAX_BAR_FONT_SCALE} from '~theme';

/** Text in the grid, whose cells do not grow with the font scale. */
const GridText = props => (
  <Text
    variant="small"
    numberOfLines={1}
    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
    {...props}
  />
);

export default GridText;
