const CHORDS = new Map(
  Object.entries({
    backspace: 'backspace',
    'shift+backspace': 'backspace',
    delete: 'delete',
    arrowleft: 'left',
    arrowright: 'right',
    arrowup: 'up',
    arrowdown: 'down',
    home: 'home',
    end: 'end',
    tab: 'nextSlot',
    'shift+tab': 'previousSlot',
    'shift+arrowleft': 'selectLeft',
    'shift+arrowright': 'selectRight',
    'shift+home': 'selectHome',
    'shift+end': 'selectEnd',
    'command+arrowleft': 'home',
    'command+arrowright': 'end',
    'command+shift+arrowleft': 'selectHome',
    'command+shift+arrowright': 'selectEnd',
    'command+a': 'selectAll',
    'command+z': 'undo',
    'command+shift+z': 'redo',
    'command+y': 'redo',
    enter: 'confirm',
  }),
);

/** The command `[name, argument]` of a key on a hardware keyboard, or null. */
export function commandOfKey({key, command, shift}) {
  if (!command && [...key].length === 1) return ['type', key];
  const chord = [command && 'command', shift && 'shift', key.toLowerCase()];
  const name = CHORDS.get(chord.filter(Boolean).join('+'));
  return name ? [name] : null;
}
