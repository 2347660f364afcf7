import {GLView} from 'expo-gl';
import {useEffect, useRef, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {useLayoutSize} from '../../ui';
import {createStage} from './stage';

const styles = StyleSheet.create({fill: {flex: 1}});

function StageView({parts, showAxes, camera}) {
  const [gl, setGl] = useState(null);
  // A browser clears the view whenever it lays it out.
  const [layout, setLayout] = useState(null);
  const stage = useRef(null);

  useEffect(() => {
    if (!gl) return undefined;
    stage.current = createStage(gl.context);
    return stage.current.dispose;
  }, [gl]);

  useEffect(() => {
    if (gl) stage.current.show(parts, showAxes);
  }, [gl, parts, showAxes]);

  useEffect(() => {
    if (!gl) return undefined;
    const frame = requestAnimationFrame(() => stage.current.draw(camera));
    return () => cancelAnimationFrame(frame);
  }, [gl, parts, showAxes, camera, layout]);

  return (
    <GLView
      testID="gl"
      // Boxed, since a browser restores a lost context as the same object.
      onContextCreate={(context) => setGl({context})}
      onLayout={({nativeEvent}) => setLayout(nativeEvent.layout)}
      style={styles.fill}
    />
  );
}

export function SceneView(sceneProps) {
  const [size, onLayout] = useLayoutSize();
  // On a phone a context keeps its first size, so each size needs a new one.
  const key = Platform.OS === 'web' ? null : JSON.stringify(size);
  return (
    <View testID="scene" onLayout={onLayout} style={styles.fill}>
      {size && <StageView key={key} {...sceneProps} />}
    </View>
  );
}
