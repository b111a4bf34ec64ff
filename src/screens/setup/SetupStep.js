import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';
import {Icon, Row, Screen, ScreenHeader, Stack, Text} from '~components/common';
import {createThemedStyles, ICON_SIZES, RADII, SPACING} from '~theme';

const STEP_LABELS = ['Business', 'Billing', 'Documents'];

/** The frame of one step. `headerProps` go to its ScreenHeader. */
const SetupStep = ({
  stepIndex,
  heading,
  description,
  footer,
  children,
  ...headerProps
}) => {
  const styles = useStyles();
  return (
    <Screen
      header={<ScreenHeader title="Set up your business" {...headerProps} />}
      footer={footer}>
      <Stack gap="sm" style={styles.progress}>
        <Text variant="bodyStrong">
          Step {stepIndex + 1} of {STEP_LABELS.length}
        </Text>
        <Row aria-hidden align="flex-start">
          {STEP_LABELS.map((label, index) => {
            const isDone = index < stepIndex;
            const isCurrent = index === stepIndex;
            return (
              <View key={label} style={styles.step}>
                <View
                  style={[
                    styles.bar,
                    isDone && styles.doneBar,
                    isCurrent && styles.currentBar,
                  ]}
                />
                <Row gap="xs">
                  {isDone && (
                    <Icon icon={Check} size={ICON_SIZES.xs} color="success" />
                  )}
                  <Text
                    variant={isCurrent ? 'captionStrong' : 'caption'}
                    color={isCurrent ? 'text' : 'textSecondary'}
                    numberOfLines={1}>
                    {label}
                  </Text>
                </Row>
              </View>
            );
          })}
        </Row>
      </Stack>
      <Stack gap="xxs">
        <Text role="heading" variant="heading">
          {heading}
        </Text>
        <Text color="textSecondary">{description}</Text>
      </Stack>
      {children}
    </Screen>
  );
};

const useStyles = createThemedStyles(colors => ({
  progress: {paddingTop: SPACING.xs, paddingBottom: SPACING.sm},
  step: {flex: 1, gap: SPACING.compact},
  bar: {height: 8, borderRadius: RADII.pill, backgroundColor: colors.border},
  doneBar: {backgroundColor: colors.text},
  currentBar: {backgroundColor: colors.accent},
}));

export default SetupStep;
