import {Columns, Icon, Pressable, Text} from '~components/common';
import {createThemedStyles, RADII, SPACING} from '~theme';

/** `actions` are `{label, icon, onPress}`. */
const QuickActions = ({actions}) => {
  const styles = useStyles();

  return (
    <Columns>
      {actions.map(({label, icon, onPress}) => (
        <Pressable
          key={label}
          aria-label={label}
          style={styles.action}
          onPress={onPress}>
          <Icon icon={icon} color="onPrimary" />
          <Text variant="captionMedium" color="onPrimary" align="center">
            {label}
          </Text>
        </Pressable>
      ))}
    </Columns>
  );
};

const useStyles = createThemedStyles(colors => ({
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: colors.primary,
  },
}));

export default QuickActions;
