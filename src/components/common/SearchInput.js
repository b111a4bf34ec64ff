import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {StyleSheet} from 'react-native';
import {SPACING} from '~theme';
import IconButton from './IconButton';
import LabeledInput from './LabeledInput';

const SearchInput = ({value, onChangeText, placeholder}) => (
  <LabeledInput
    role="searchbox"
    aria-label={placeholder}
    icon={Search}
    value={value}
    placeholder={placeholder}
    autoCapitalize="none"
    autoCorrect={false}
    enterKeyHint="search"
    trailing={
      value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          color="textSecondary"
          style={styles.clearButton}
          onPress={() => onChangeText('')}
        />
      )
    }
    onChangeText={onChangeText}
  />
);

const styles = StyleSheet.create({
  clearButton: {marginRight: -SPACING.sm},
});

export default SearchInput;
