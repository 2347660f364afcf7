import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import {useRef, useState} from 'react';
import {IconButton} from '../controls/IconButton';
import {Menu} from './Menu';

export function MenuButton({
  icon = EllipsisVertical,
  label,
  items,
  tone,
  style,
}) {
  const button = useRef(null);
  const [anchor, setAnchor] = useState(null);
  const open = () =>
    button.current.measureInWindow((x, y, width, height) =>
      setAnchor({x: x + width / 2, y: y + height}),
    );
  return (
    <>
      <IconButton
        ref={button}
        aria-haspopup="menu"
        icon={icon}
        label={label}
        tone={tone}
        onPress={open}
        style={style}
      />
      <Menu
        anchor={anchor}
        label={label}
        items={items}
        onClose={() => setAnchor(null)}
      />
    </>
  );
}
