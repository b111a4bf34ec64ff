import Download from 'lucide-react-native/icons/download';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {IconButton} from '~components/common';
import {useArchiveFile} from '~hooks/archive/useArchiveFile';
import {SIZES, useColor} from '~theme';

const DownloadButton = ({item, name}) => {
  const {download} = useArchiveFile(item);
  const color = useColor('link');

  return download.isPending ? (
    <ActivityIndicator
      aria-label={`Downloading ${name}`}
      color={color}
      style={styles.indicator}
    />
  ) : (
    <IconButton
      icon={Download}
      label={`Download ${name}`}
      color={color}
      onPress={download.run}
    />
  );
};

const styles = StyleSheet.create({
  indicator: {width: SIZES.touchTarget, height: SIZES.touchTarget},
});

export default DownloadButton;
