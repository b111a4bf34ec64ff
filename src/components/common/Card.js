import {View} from 'react-native';
import {createThemedStyles, RADII, SPACING} from '~theme';
import Pressable from './Pressable';

/** A padded surface, which is a button when it has `onPress`. */
const Card = ({style, ...props}) => {
  const styles = useStyles();
  const Container = props.onPress ? Pressable : View;
  return <Container style={[styles.card, style]} {...props} />;
};

const useStyles = createThemedStyles(colors => ({
  card: {
    padding: SPACING.card,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
}));

export default Card;
