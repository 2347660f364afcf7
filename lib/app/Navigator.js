import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {colors} from '../ui';
import {linking, screens} from './routes';
import {screenLayout} from './screen-layout';
import {Tabs} from './Tabs';

const Stack = createNativeStackNavigator();

const theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.blueText,
    background: colors.board,
    card: colors.paper,
    text: colors.ink,
    border: colors.hairline,
    notification: colors.red,
  },
};

export function Navigator() {
  const {t} = useTranslation();
  const browserTitle = (options) =>
    [options?.title, t('common.appName')].filter(Boolean).join(' · ');
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{formatter: browserTitle}}>
      <Stack.Navigator
        screenLayout={screenLayout}
        screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {screens.map(({name, title, getComponent, options}) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            options={{title: title && t(title), ...options}}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
