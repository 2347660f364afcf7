import {tones} from '../theme';

/** A lucide icon. It is decoration: the control around it carries the name. */
export function Icon({icon: Drawing, tone = 'ink', size = 22}) {
  return (
    <Drawing aria-hidden size={size} color={tones[tone]} strokeWidth={1.75} />
  );
}
