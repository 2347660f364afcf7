import Circle from 'lucide-react-native/icons/circle';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Slash from 'lucide-react-native/icons/slash';
import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {boundsOf} from '../../../document';
import {
  Button,
  IconButton,
  Toolbar,
  colors,
  shadows,
  space,
  useIsSideways,
  useIsWide,
} from '../../../ui';
import {StyleButton} from './StyleButton';
import {StylePanel} from './StylePanel';

const WIDEST = 380;

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: space.md,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  sideways: {flexDirection: 'row', alignItems: 'flex-end'},
  wide: {alignItems: 'flex-end'},
  part: {width: '100%', maxWidth: WIDEST},
  tools: {gap: space.sm, pointerEvents: 'box-none'},
  shrinking: {flexShrink: 1},
  buttons: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  remove: {
    marginRight: 'auto',
    backgroundColor: colors.control,
    boxShadow: shadows.control,
  },
  mode: {minWidth: 96, paddingHorizontal: space.md},
});

const ICONS = {
  line: Slash,
  rect: Square,
  ellipse: Circle,
  arrow: MoveUpRight,
  path: PencilLine,
};

/** What floats over the board in Draw mode. */
export function DrawControls({
  canvas: {drawing, selection, session, commands, viewport},
}) {
  const {t} = useTranslation();
  const isSideways = useIsSideways();
  const isWide = useIsWide();
  const isDrawing = drawing.mode === 'drawing';
  const tools = Object.entries(ICONS).map(([type, icon]) => ({
    icon,
    label: t(`drawing.${type}`),
    selected: isDrawing && type === drawing.type,
    onPress: () => drawing.chooseType(type),
  }));
  const uncoverSelection = ({nativeEvent: {layout}}) => {
    const box = boundsOf(selection.selected);
    if (!box || isWide || isSideways) return;
    const covered = layout.height / viewport.camera.read().zoom;
    viewport.reveal({...box, height: box.height + covered});
  };
  return (
    <View
      style={[
        styles.cover,
        isWide && styles.wide,
        isSideways && styles.sideways,
      ]}>
      {drawing.showsStyle && (
        <StylePanel
          drawing={drawing}
          items={session.document.items}
          onLayout={uncoverSelection}
          style={styles.part}
        />
      )}
      <View style={[styles.part, styles.tools, isSideways && styles.shrinking]}>
        <View style={styles.buttons}>
          {selection.ids.length > 0 && (
            <IconButton
              icon={Trash}
              label={t('common.delete')}
              tone="red"
              onPress={commands.remove}
              style={styles.remove}
            />
          )}
          <StyleButton drawing={drawing} />
          <Button
            label={t(isDrawing ? 'drawing.drawing' : 'drawing.moving')}
            accessibilityHint={t('drawing.modeHint')}
            onPress={drawing.toggleMode}
            style={styles.mode}
          />
        </View>
        <Toolbar items={tools} />
      </View>
    </View>
  );
}
