import {toByteArray} from 'base64-js';
import {createRef, useImperativeHandle, useRef, useState} from 'react';
import {PixelRatio, Platform, StyleSheet, View} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import {Refusal} from '../../work';
import {createQueues} from '../queues';
import {withDeadline} from './deadline';

const styles = StyleSheet.create({
  stage: {
    position: 'absolute',
    top: 0,
    right: '100%',
    pointerEvents: 'none',
  },
});

const CAPTURE_MS = 30000;

const backstage = createRef();
const inTurn = createQueues();
let sceneCount = 0;

/** A place beside the screen, where `capturePng` lays out what it captures. */
export function Backstage() {
  const [scene, setScene] = useState(null);
  const viewRef = useRef(null);
  useImperativeHandle(backstage, () => ({setScene, viewRef}), []);
  if (!scene) return null;
  return (
    <View
      key={scene.key}
      ref={viewRef}
      testID="backstage"
      aria-hidden
      collapsable={false}
      style={[styles.stage, scene.style]}
      onLayout={scene.onLayout}>
      {scene.content}
    </View>
  );
}

const nextFrame = () =>
  new Promise((resolve) => {
    requestAnimationFrame(resolve);
  });

async function mount(element, size, backgroundColor) {
  const scene = {key: ++sceneCount, style: {...size, backgroundColor}};
  const laidOut = new Promise((resolve) => {
    scene.onLayout = () => resolve();
  });
  const ready = new Promise((resolve, reject) => {
    scene.content = element({...size, onReady: () => resolve()}, reject);
  });
  backstage.current.setScene(scene);
  await Promise.all([laidOut, ready]);
  // Layout is reported before the native views are mounted.
  await nextFrame();
  await nextFrame();
}

async function capture({width, height, element, background = 'white'}) {
  const size = {
    width: width / PixelRatio.get(),
    height: height / PixelRatio.get(),
  };
  await mount(element, size, background);
  const base64 = await captureRef(backstage.current.viewRef, {
    format: 'png',
    result: 'base64',
    // Any other way, iOS gives a large view back blank. Drawn this way, the size
    // only sets the bitmap's, free of layout's rounding; Android would stretch to it.
    ...Platform.select({ios: {useRenderInContext: true, ...size}}),
  });
  return toByteArray(base64);
}

/** Gives the PNG of `element`, laid out to fill exactly `width` by `height` pixels. */
export const capturePng = (request) =>
  inTurn('stage', async () => {
    try {
      return await withDeadline(CAPTURE_MS, capture(request));
    } catch {
      throw new Refusal('store.pngFailed');
    } finally {
      backstage.current?.setScene(null);
    }
  });
