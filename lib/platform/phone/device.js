import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import {
  addEventListener,
  configure,
  fetch as fetchNetworkState,
} from '@react-native-community/netinfo';
import {AppState, BackHandler, Linking} from 'react-native';
import {createQueues} from '../queues';

export const preferences = {
  get: (name) => AsyncStorage.getItem(name),
  set: (name, text) => AsyncStorage.setItem(name, text),
  remove: (name) => AsyncStorage.removeItem(name),
};

export const clipboard = {
  read: () => Clipboard.getString(),
  write: async (text) => Clipboard.setString(text),
};

export const openSettings = () => Linking.openSettings();

export function watchForeground(listener) {
  const subscription = AppState.addEventListener('change', (state) =>
    listener(state === 'active'),
  );
  return () => subscription.remove();
}

/** Takes Android's Back away from the navigator, until it is unsubscribed. */
export function watchBack(listener) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}

// Left to itself, netinfo polls a Google server on iOS.
configure({reachabilityShouldRun: () => false});

// Null means that the system can't tell, and then it is worth trying.
const isOnline = ({isConnected}) => isConnected !== false;

export const connectivity = {
  isOnline: () => fetchNetworkState().then(isOnline),
  subscribe: (listener) =>
    addEventListener((state) => listener(isOnline(state))),
};

const hearNothing = () => () => {};

/** A phone runs one copy of the app. */
export const tabs = {
  exclusively: createQueues(),
  claim: () => async () => {},
  isClaimedElsewhere: async () => false,
  announce() {},
  subscribe: hearNothing,
};

export const input = {listen: hearNothing, shiftKey: {current: false}};

/** An image file in the form that expo-gl takes. three needs its true size too. */
export const textureImage = async (localUri, size) => ({localUri, ...size});
