import {BottomTabBarHeightCallbackContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CONTENT_COLUMN, createThemedStyles} from '~theme';
import TabButton from './TabButton';

/** `tabs` are `{name, label, icon, badgeCount}`. `onSelect` receives a name. */
const AppTabBar = ({tabs, activeName, onSelect}) => {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      style={[styles.bar, {paddingBottom: bottom}]}
      onLayout={event => reportHeight(event.nativeEvent.layout.height)}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({name, label, icon, badgeCount}) => (
          <TabButton
            key={name}
            label={label}
            icon={icon}
            badgeCount={badgeCount}
            isActive={name === activeName}
            onPress={() => onSelect(name)}
          />
        ))}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tabs: {...CONTENT_COLUMN, flexDirection: 'row'},
}));

export default AppTabBar;
