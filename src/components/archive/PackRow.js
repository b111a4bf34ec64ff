import PackageCheck from 'lucide-react-native/icons/package-check';
import {View} from 'react-native';
import {Icon, Row, Text} from '~components/common';
import {formatLocalDate} from '~domain/documents/formatting';
import {useBusiness} from '~hooks/store/useBusiness';
import {createThemedStyles, ICON_SIZES, RADII, SPACING} from '~theme';
import DownloadButton from './DownloadButton';

const PackRow = ({pack}) => {
  const styles = useStyles();
  const business = useBusiness();
  const name = `${pack.year} year-close pack`;

  return (
    <Row gap="md" style={styles.row}>
      <Icon icon={PackageCheck} size={ICON_SIZES.xl} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" color="onBandSecondary">
          Summary, payments and PDFs
        </Text>
        <Text variant="caption" color="onBandSecondary">
          Closed {formatLocalDate(pack.createdAt, business)}
        </Text>
      </View>
      <DownloadButton item={pack} name={name} />
    </Row>
  );
};

const useStyles = createThemedStyles(colors => ({
  row: {
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.chip,
    backgroundColor: colors.band,
  },
  texts: {flex: 1},
}));

export default PackRow;
