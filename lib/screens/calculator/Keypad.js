import {useMemo, useState} from 'react';
import {KeyGrid} from '../../ui';
import {keypadRows} from './keypad-rows';

const PLAIN = {isSecond: false, isHyperbolic: false};

/** 2nd and hyp hold for one key. */
export function Keypad({onPress, style}) {
  const [modes, setModes] = useState(PLAIN);
  const rows = useMemo(() => keypadRows(modes), [modes]);
  const press = (key) => {
    const {mode} = key;
    setModes((last) => (mode ? {...last, [mode]: !last[mode]} : PLAIN));
    if (!mode) onPress(key);
  };
  return <KeyGrid rows={rows} onPress={press} style={style} />;
}
