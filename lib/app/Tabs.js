import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, colors, textStyles} from '../ui';
import {tabs} from './routes';
import {screenLayout} from './screen-layout';

const styles = StyleSheet.create({
  label: {...textStyles.small, fontWeight: '500'},
  narrowLabel: {fontSize: 11},
});

const BAR_HEIGHT = 56;
const NARROW_BELOW = 360;

const Tab = createBottomTabNavigator();

const tabOptions = ({title, icon}, t) => ({
  title: t(title),
  tabBarIcon: ({focused}) => (
    <Icon icon={icon} tone={focused ? 'blue' : 'soft'} />
  ),
});

export function Tabs() {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < NARROW_BELOW;
  return (
    <Tab.Navigator
      screenLayout={screenLayout}
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarInactiveTintColor: colors.softInk,
        tabBarLabelStyle: [styles.label, isNarrow && styles.narrowLabel],
        tabBarStyle: {height: BAR_HEIGHT + insets.bottom},
      }}>
      {tabs.map((tab) => (
        <Tab.Screen
          key={tab.name}
          name={tab.name}
          getComponent={tab.getComponent}
          options={tabOptions(tab, t)}
        />
      ))}
    </Tab.Navigator>
  );
}
