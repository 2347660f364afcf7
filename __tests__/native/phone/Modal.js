import {createElement, useEffect, useRef} from 'react';
import {Platform} from 'react-native';

/** Unlike React Native's own mock, it reports its dismissal, as iOS does. */
export function Modal({visible = true, onDismiss, children, ...props}) {
  const wasVisible = useRef(visible);
  useEffect(() => {
    if (Platform.OS === 'ios' && wasVisible.current && !visible) onDismiss?.();
    wasVisible.current = visible;
  });
  return visible ? createElement('Modal', props, children) : null;
}
