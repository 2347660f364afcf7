import {
  commandOfKey,
  runCommand,
  selectedLatex,
  startEditing,
} from '../../lib/editor';

function commandOf(name) {
  if (Array.isArray(name)) return name;
  if (name.startsWith('Paste:')) return ['paste', name.slice('Paste:'.length)];
  const key = name.replace(/^(?:Control\+|Shift\+)+/, '');
  return commandOfKey({
    key: key === 'Space' ? ' ' : key,
    command: name.includes('Control+'),
    shift: name.includes('Shift+'),
  });
}

/** The state after some keys, each a character, a key's name or a `[command, argument]`. */
export function press(keys, latex = '') {
  let history = startEditing(latex);
  let copied = '';
  for (const key of keys) {
    if (key === 'Control+c') copied = selectedLatex(history.present);
    else {
      const command = key === 'Control+v' ? ['paste', copied] : commandOf(key);
      history = runCommand(history, ...command);
    }
  }
  return history.present;
}
