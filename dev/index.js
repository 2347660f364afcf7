// The entry of debug builds: the place to hand the app a stand-in.
import 'expo';
import {AppRegistry} from 'react-native';
import app from '../app.json';
import {Quadrille} from '../lib/app';
import {phonePlatform} from '../lib/platform/phone';
import {SampleHintService} from './SampleHintService';

const online = new SampleHintService(app.online, phonePlatform.connectivity);

function DevApp() {
  return <Quadrille platform={phonePlatform} online={online} />;
}

AppRegistry.registerComponent(app.name, () => DevApp);
