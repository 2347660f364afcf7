import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Label, TOOL_WIDTH, Toolbar, colors, radius, space} from '../../ui';
import {TOOLS} from './tools';
import {ZoomReadout} from './ZoomReadout';

// The readout stands beside the toolbar when each side has this much room.
const READOUT_ROOM = 88;

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: space.md,
    alignItems: 'center',
    gap: space.md,
    pointerEvents: 'box-none',
  },
  above: {
    position: 'absolute',
    right: 0,
    bottom: '100%',
    marginBottom: space.md,
  },
  beside: {position: 'absolute', right: 0, bottom: 7},
  count: {
    position: 'absolute',
    bottom: '100%',
    marginBottom: space.md,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.ink,
  },
});

const groupTools = (t, {commands}) => [
  {
    icon: SquareDashed,
    label: t('canvas.all'),
    name: t('canvas.selectAll'),
    onPress: commands.selectAll,
  },
  {icon: Copy, label: t('common.duplicate'), onPress: commands.duplicate},
  {icon: Trash, label: t('common.delete'), onPress: commands.remove},
  {icon: Check, label: t('common.done'), onPress: commands.deselect},
];

const addingTools = (t, canvas) =>
  TOOLS.map(({icon, label, name, start}) => ({
    icon,
    label: t(label),
    name: t(name),
    onPress: () => start(canvas),
  }));

/** What floats over the foot of the board: the tools, or what to do with a group. */
export function Controls({canvas}) {
  const {t} = useTranslation();
  const {selection, viewport} = canvas;
  const tools = (selection.isGroup ? groupTools : addingTools)(t, canvas);
  const hasRoom =
    viewport.size.width >= tools.length * TOOL_WIDTH + 2 * READOUT_ROOM;
  return (
    <View style={styles.controls}>
      {selection.isGroup && (
        <View role="status" style={styles.count}>
          <Label variant="caption" tone="white">
            {t('canvas.selected', {count: selection.ids.length})}
          </Label>
        </View>
      )}
      <Toolbar items={tools} />
      <ZoomReadout
        viewport={viewport}
        style={hasRoom ? styles.beside : styles.above}
      />
    </View>
  );
}
