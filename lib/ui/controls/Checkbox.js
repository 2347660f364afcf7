import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {IconButton} from './IconButton';

export function Checkbox({label, checked, onChange, style}) {
  const toggle = () => onChange(!checked);

  // In a browser, Pressable answers the space bar only in the role of a button.
  const toggleOnSpace = (event) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    toggle();
  };

  return (
    <IconButton
      role="checkbox"
      aria-checked={checked}
      label={label}
      icon={checked ? SquareCheck : Square}
      tone={checked ? 'blue' : 'soft'}
      onPress={toggle}
      onKeyDown={toggleOnSpace}
      style={style}
    />
  );
}
