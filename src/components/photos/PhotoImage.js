import ImageOff from 'lucide-react-native/icons/image-off';
import {useState} from 'react';
import {ActivityIndicator, Image, StyleSheet} from 'react-native';
import {Icon, Stack, Text} from '~components/common';
import {SPACING, useColor} from '~theme';

/** Fills its parent with `source`, a result of `usePhotoSource`. */
const PhotoImage = ({
  source: {uri, isLoading},
  color = 'textSecondary',
  unavailableMessage,
  ...imageProps
}) => {
  const indicatorColor = useColor(color);
  const [undecodableUri, setUndecodableUri] = useState(null);

  if (uri && uri !== undecodableUri) {
    return (
      <Image
        source={{uri}}
        // Android would otherwise decode every thumbnail at full size.
        resizeMethod="resize"
        style={styles.image}
        onError={() => setUndecodableUri(uri)}
        {...imageProps}
      />
    );
  }
  return (
    <Stack align="center" style={styles.placeholder}>
      {isLoading ? (
        <ActivityIndicator
          aria-label="Loading the photo"
          color={indicatorColor}
        />
      ) : (
        <Icon icon={ImageOff} color={color} />
      )}
      {!isLoading && unavailableMessage ? (
        <Text color={color} align="center">
          {unavailableMessage}
        </Text>
      ) : null}
    </Stack>
  );
};

const styles = StyleSheet.create({
  image: {flex: 1},
  placeholder: {flex: 1, justifyContent: 'center', padding: SPACING.lg},
});

export default PhotoImage;
