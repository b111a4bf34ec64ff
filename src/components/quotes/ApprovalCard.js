import {ActivityIndicator, Image, View} from 'react-native';
import {Card, Text} from '~components/common';
import {formatTime} from '~domain/dates/format';
import {formatLocalDate} from '~domain/documents/formatting';
import {useBusiness} from '~hooks/useBusiness';
import {useMediaUri} from '~hooks/useMediaUri';
import {createThemedStyles, RADII, SPACING} from '~theme';

const SIGNATURE_HEIGHT = 112;

/** The name, time and signature with which the client approved `quote`. */
const ApprovalCard = ({
  quote: {approvedName, approvedAt, approvalSignatureUrl},
}) => {
  const styles = useStyles();
  const business = useBusiness();
  const {uri, error, isLoading} = useMediaUri(approvalSignatureUrl);

  return (
    <Card>
      <Text
        role="heading"
        variant="largeStrong">{`Signed by ${approvedName}`}</Text>
      <Text variant="caption" color="textSecondary">
        {`${formatLocalDate(approvedAt, business)} at ${formatTime(approvedAt, business)}`}
      </Text>
      <View style={styles.paper}>
        {uri && (
          <Image
            alt={`Signature of ${approvedName}`}
            source={{uri}}
            resizeMode="contain"
            style={styles.signature}
          />
        )}
        {isLoading && <ActivityIndicator aria-label="Loading the signature" />}
        {error && (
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

export default ApprovalCard;
