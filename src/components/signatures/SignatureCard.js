import {useState} from 'react';
import {ActivityIndicator, Image, View} from 'react-native';
import {Card, Text} from '~components/common';
import {formatTime} from '~domain/dates/format';
import {formatLocalDate} from '~domain/documents/formatting';
import {useMediaUri} from '~hooks/media/useMediaUri';
import {useBusiness} from '~hooks/store/useBusiness';
import {createThemedStyles, RADII, SPACING} from '~theme';

const SIGNATURE_HEIGHT = 112;

/** A stored signature is cropped to its strokes, and blurs at a lower density. */
const MIN_PIXELS_PER_POINT = 2;

/** `url` is a stored signature, and `dataUrl` one that has not synced yet. */
const SignatureCard = ({signerName, signedAt, url, dataUrl}) => {
  const styles = useStyles();
  const business = useBusiness();
  const media = useMediaUri(url);
  const uri = media.uri ?? dataUrl;
  const [maxHeight, setMaxHeight] = useState(SIGNATURE_HEIGHT);

  const limitImageHeight = () =>
    Image.getSize(uri, (_width, height) =>
      setMaxHeight(height / MIN_PIXELS_PER_POINT),
    );

  return (
    <Card>
      <Text role="heading" variant="largeStrong">
        {`Signed by ${signerName}`}
      </Text>
      <Text variant="caption" color="textSecondary">
        {`${formatLocalDate(signedAt, business)} at ${formatTime(signedAt, business)}`}
      </Text>
      <View style={styles.paper}>
        {uri && (
          <Image
            alt={`Signature of ${signerName}`}
            source={{uri}}
            resizeMode="contain"
            style={[styles.signature, {maxHeight}]}
            onLoad={limitImageHeight}
          />
        )}
        {media.isLoading && (
          <ActivityIndicator aria-label="Loading the signature" />
        )}
        {media.error && (
          <Text variant="caption" color="onPaper" align="center">
            The signature will load when you have a connection.
          </Text>
        )}
      </View>
    </Card>
  );
};

const useStyles = createThemedStyles(colors => ({
  paper: {
    height: SIGNATURE_HEIGHT,
    justifyContent: 'center',
    marginTop: SPACING.md,
    padding: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.button,
    backgroundColor: colors.paper,
  },
  signature: {flex: 1},
}));

export default SignatureCard;
