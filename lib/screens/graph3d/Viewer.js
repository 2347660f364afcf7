import Box from 'lucide-react-native/icons/box';
import MonitorX from 'lucide-react-native/icons/monitor-x';
import Shapes from 'lucide-react-native/icons/shapes';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStayAwake} from '../../services';
import {
  Button,
  EmptyState,
  FloatingProgress,
  Notice,
  colors,
  errorText,
  shadows,
  space,
  useIsNarrow,
  useIsRoomy,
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

const NO_GL = {icon: MonitorX, title: 'graph3d.noGl', text: 'graph3d.noGlText'};
const NO_SURFACES = {
  icon: Box,
  title: 'graph3d.emptyTitle',
  text: 'graph3d.emptyText',
};

/** The scene with its buttons, and the progress of `meshing` it. */
export function Viewer({
  scene,
  canDraw,
  meshing,
  isPlacing,
  actions,
  onSamples,
}) {
  const {t} = useTranslation();
  const isNarrow = useIsNarrow();
  const hasRoom = useIsRoomy();
  useStayAwake(meshing.busy || isPlacing);
  const blank =
    canDraw === false ? NO_GL : scene.surfaces.length === 0 && NO_SURFACES;
  return (
    <View style={styles.viewer}>
      {blank ? (
        <EmptyState
          icon={hasRoom && blank.icon}
          title={t(blank.title)}
          text={t(blank.text)}
        />
      ) : (
        <Orbit onMove={actions.moveCamera}>
          {canDraw && (
            <SceneView
              parts={meshing.parts}
              showAxes={scene.showAxes}
              camera={scene.camera}
            />
          )}
        </Orbit>
      )}
      <View style={styles.buttons}>
        <Button
          icon={!isNarrow && Shapes}
          label={t('graph3d.samples')}
          onPress={onSamples}
          style={[styles.button, styles.samples]}
        />
        {!blank && (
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
