import {LIGHT_COLORS} from '~theme/colors';

const DocumentFrame = props => <iframe style={FRAME_STYLE} {...props} />;

const FRAME_STYLE = {
  flex: 1,
  width: '100%',
  border: 0,
  backgroundColor: LIGHT_COLORS.paper,
};

export default DocumentFrame;
