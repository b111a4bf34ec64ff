import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';
import {createThemedStyles, RADII} from '~theme';
import Icon from './Icon';

/** The box of a checkbox or, when `isRound`, the circle of a radio button. */
const SelectionMark = ({isSelected, isRound}) => {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.mark,
        isRound && styles.round,
        isSelected && styles.selected,
      ]}>
      {isSelected && (
        <Icon
          icon={Check}
          size={isRound ? 12 : 15}
          strokeWidth={3}
          color="onPrimary"
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.inputOutline,
    borderRadius: RADII.input,
  },
  round: {width: 18, height: 18, borderRadius: RADII.pill},
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
}));

export default SelectionMark;
