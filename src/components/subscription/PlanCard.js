import Check from 'lucide-react-native/icons/check';
import {Card, IconTile, Row, Stack, Text} from '~components/common';
import {createThemedStyles, RADII, SPACING, TILE_SIZES} from '~theme';
import {describePlan} from './describePlan';

const FEATURES = [
  'Quotes your clients approve online',
  'Work orders, photos and sign-off',
  'Crew schedule and chat',
  'Invoices, reminders, card payments',
  'Reports and three templates',
  'Cloud archive and offline access',
];

/** Shows no price without the store's `plan`. */
const PlanCard = ({plan}) => {
  const styles = useStyles();
  const {periodText, trialText} = plan ? describePlan(plan) : {};

  return (
    <Card style={styles.card}>
      <Stack gap="xxs" style={styles.band}>
        <Row justify="space-between" style={styles.titleRow}>
          <Text role="heading" variant="subheading">
            Crewslip plan
          </Text>
          {plan && (
            <Text variant="caption" color="onBandSecondary">
              <Text variant="heading">{plan.price}</Text> / {periodText}
            </Text>
          )}
        </Row>
        {trialText && (
          <Text variant="caption" color="onBandSecondary">
            {trialText}
          </Text>
        )}
      </Stack>
      <Stack style={styles.features}>
        {FEATURES.map(feature => (
          <Row key={feature} gap="md">
            <IconTile icon={Check} tone="green" size={TILE_SIZES.xxs} isRound />
            <Text>{feature}</Text>
          </Row>
        ))}
      </Stack>
    </Card>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: {padding: 0},
  band: {
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.xl,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colors.band,
  },
  titleRow: {flexWrap: 'wrap'},
  features: {paddingHorizontal: SPACING.card, paddingVertical: SPACING.lg},
}));

export default PlanCard;
