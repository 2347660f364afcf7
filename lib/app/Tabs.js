import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, colors, textStyles, useIsNarrow} from '../ui';
import {tabs} from './routes';
import {screenLayout} from './screen-layout';

const styles = StyleSheet.create({
  label: {...textStyles.small, fontWeight: '500'},
  narrowLabel: {fontSize: textStyles.tiny.fontSize},
});

const BAR_HEIGHT = 56;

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
  const isNarrow = useIsNarrow();
  return (
    <Tab.Navigator
      screenLayout={screenLayout}
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: !isNarrow,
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
