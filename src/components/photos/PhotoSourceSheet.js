import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import {ActionSheet} from '~components/common';

/** Calls `onSelect` with the `source` for `pickImages`, after the sheet has closed. */
const PhotoSourceSheet = ({onSelect, ...sheetProps}) => (
  <ActionSheet
    title="Add a photo"
    actions={[
      {label: 'Take a photo', icon: Camera, onPress: () => onSelect('camera')},
      {
        label: 'Choose from library',
        icon: Images,
        onPress: () => onSelect('library'),
      },
    ]}
    {...sheetProps}
  />
);

export default PhotoSourceSheet;
