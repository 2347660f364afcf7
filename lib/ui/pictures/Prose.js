import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {typesetText} from '../../typeset';
import {useLayoutSize} from '../layout/sizes';
import {spokenProse} from '../speech/prose';
import {LargePicture} from './LargePicture';

/** Typeset Markdown with inline maths, wrapped to the width that it is given. */
export function Prose({markdown, size = 16, color, style}) {
  const {t} = useTranslation();
  const [frame, onLayout] = useLayoutSize();
  const width = frame?.width;
  const picture = useMemo(
    () =>
      width ? typesetText(markdown, {width, fontSize: size, color}) : null,
    [markdown, width, size, color],
  );
  const spoken = useMemo(() => spokenProse(t, markdown), [t, markdown]);
  return (
    <View onLayout={onLayout} style={style}>
      {picture && <LargePicture picture={picture} label={spoken} />}
    </View>
  );
}
