import {useEffect, useState} from 'react';
import {usePlatform} from './context';

export function useOnline() {
  const {connectivity} = usePlatform();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => connectivity.subscribe(setIsOnline), [connectivity]);
  return isOnline;
}
