import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {IconButton} from './IconButton';

export function Checkbox({label, checked, onChange, style}) {
  return (
    <IconButton
      role="checkbox"
      aria-checked={checked}
      label={label}
      icon={checked ? SquareCheck : Square}
      tone={checked ? 'blue' : 'soft'}
      onPress={() => onChange(!checked)}
      style={style}
    />
  );
}
