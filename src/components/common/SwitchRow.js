import {StyleSheet, Switch, View} from 'react-native';
import {SIZES, SPACING, useTheme} from '~theme';
import Row from './Row';
import Text from './Text';

const SwitchRow = ({label, description, value, isDisabled, onChange}) => {
  const {colors} = useTheme();
  return (
    <Row gap="md" style={styles.row}>
      <View style={styles.texts}>
        <Text variant="bodyMedium">{label}</Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      <Switch
        aria-label={label}
        value={value}
        disabled={isDisabled}
        hitSlop={SPACING.md}
        trackColor={{false: colors.inputOutline, true: colors.accent}}
        thumbColor={colors.paper}
        activeThumbColor={colors.paper}
        onValueChange={onChange}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  row: {minHeight: SIZES.button, paddingVertical: SPACING.sm},
  texts: {flex: 1},
});

export default SwitchRow;
