import {memo} from 'react';
import {tones} from '../theme';

// A browser would squeeze it in a tight row.
const UNSHRINKING = {flexShrink: 0};

/** A lucide icon. It is decoration: the control around it carries the name. */
export const Icon = memo(({icon: Drawing, tone = 'ink', size = 22}) => (
  <Drawing
    aria-hidden
    size={size}
    color={tones[tone]}
    strokeWidth={1.75}
    style={UNSHRINKING}
  />
));
Icon.displayName = 'Icon';
