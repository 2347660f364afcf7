import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ServicesProvider} from '../services';
import {PromptHost, colors} from '../ui';
import {LanguageProvider} from './LanguageProvider';
import {Navigator} from './Navigator';

const styles = StyleSheet.create({
  app: {flex: 1, backgroundColor: colors.board},
});

/** The whole app, on the platform that an entry hands it. `online` replaces the real OnlineService. */
export function Quadrille({platform, online}) {
  return (
    <GestureHandlerRootView style={styles.app}>
      <StatusBar barStyle="dark-content" />
      <SafeAreaProvider>
        <ServicesProvider platform={platform} online={online}>
          <LanguageProvider>
            <Navigator />
            <PromptHost />
          </LanguageProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
