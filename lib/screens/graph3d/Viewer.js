import {useKeepAwake} from 'expo-keep-awake';
import Box from 'lucide-react-native/icons/box';
import MonitorX from 'lucide-react-native/icons/monitor-x';
import Shapes from 'lucide-react-native/icons/shapes';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  EmptyState,
  ErrorBoundary,
  FloatingProgress,
  Notice,
  colors,
  errorText,
  shadows,
  space,
} from '../../ui';
import {Orbit} from './Orbit';
import {SceneView} from './SceneView';

const styles = StyleSheet.create({
  viewer: {flex: 1, backgroundColor: colors.paper},
  buttons: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.md,
  },
  samples: {flexShrink: 1, marginRight: 'auto'},
  button: {paddingHorizontal: space.md},
  banner: {
    position: 'absolute',
    top: space.md,
    left: space.md,
    right: space.md,
    boxShadow: shadows.control,
  },
});

function StayAwake() {
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});
  return null;
}

/** The scene with its buttons, and the progress of `meshing` it. */
export function Viewer({scene, meshing, isPlacing, actions, onSamples}) {
  const {t} = useTranslation();
  const isEmpty = scene.surfaces.length === 0;
  return (
    <View style={styles.viewer}>
      {isEmpty ? (
        <EmptyState
          icon={Box}
          title={t('graph3d.emptyTitle')}
          text={t('graph3d.emptyText')}
        />
      ) : (
        <ErrorBoundary
          fallback={
            <EmptyState
              icon={MonitorX}
              title={t('graph3d.noGl')}
              text={t('graph3d.noGlText')}
            />
          }>
          <Orbit onMove={actions.moveCamera}>
            <SceneView
              parts={meshing.parts}
              showAxes={scene.showAxes}
              camera={scene.camera}
            />
          </Orbit>
        </ErrorBoundary>
      )}
      <View style={styles.buttons}>
        <Button
          icon={Shapes}
          label={t('graph3d.samples')}
          onPress={onSamples}
          style={[styles.button, styles.samples]}
        />
        {!isEmpty && (
          <>
            <Button
              label={t('graph3d.axes')}
              selected={scene.showAxes}
              onPress={actions.toggleAxes}
              style={styles.button}
            />
            <Button
              label={t('graph.reset')}
              onPress={actions.resetCamera}
              style={styles.button}
            />
          </>
        )}
      </View>
      {(meshing.busy || isPlacing) && <StayAwake />}
      {meshing.busy && !isPlacing && (
        <FloatingProgress
          label={t('graph3d.meshing')}
          value={meshing.progress}
          onCancel={meshing.cancel}
        />
      )}
      {meshing.isStopped && (
        <Notice
          tone="warning"
          text={
            meshing.error ? errorText(t, meshing.error) : t('graph3d.stopped')
          }
          action={{label: t('graph3d.resume'), onPress: meshing.retry}}
          style={styles.banner}
        />
      )}
    </View>
  );
}
