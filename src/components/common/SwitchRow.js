import {StyleSheet, Switch} from 'react-native';
import {SIZES, SPACING, useTheme} from '~theme';
import ControlLabel from './ControlLabel';
import Row from './Row';

const SwitchRow = ({label, description, value, isDisabled, onChange}) => {
  const {colors} = useTheme();
  return (
    <Row gap="md" style={styles.row}>
      <ControlLabel
        label={label}
        description={description}
        isDisabled={isDisabled}
      />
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
});

export default SwitchRow;
