import Store from 'lucide-react-native/icons/store';
import {Image} from 'react-native';
import {IconTile} from '~components/common';
import {useMediaUri} from '~hooks/media/useMediaUri';
import {TILE_SIZES, useColor} from '~theme';

/** Shows a storefront icon while there is no logo to show. */
const BusinessLogo = ({logoUrl, size = TILE_SIZES.md}) => {
  const {uri} = useMediaUri(logoUrl);
  const backgroundColor = useColor('paper');
  return uri ? (
    <Image
      alt="Your logo"
      source={{uri}}
      resizeMode="contain"
      style={{
        width: size,
        height: size,
        borderRadius: size / 4,
        backgroundColor,
      }}
    />
  ) : (
    <IconTile icon={Store} size={size} />
  );
};

export default BusinessLogo;
