import Image from 'lucide-react-native/icons/image';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {blockSource} from '../../import';
import {
  Icon,
  Label,
  LargePicture,
  colors,
  radius,
  space,
  spokenFormula,
  spokenProse,
  useDeferredMount,
} from '../../ui';
import {clamp} from '../../work';
import {blockPicture} from './preview';

const DEEPEST_INDENT = 3;

const styles = StyleSheet.create({
  block: {gap: space.sm},
  figure: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.teal,
    borderRadius: radius.control,
  },
  figureName: {flex: 1},
});

const spokenBlock = (t, block) =>
  block.kind === 'formula'
    ? spokenFormula(t, block.latex)
    : spokenProse(t, blockSource(block));

function indentOf({depth, label, opensItem}) {
  const steps = label || opensItem ? depth - 1 : depth;
  return space.lg * clamp(steps, 0, DEEPEST_INDENT);
}

// The list measures a screenful of rows in one go, which needs only their sizes.
function Drawing({block, picture}) {
  const {t} = useTranslation();
  const isDrawn = useDeferredMount();
  const spoken = useMemo(
    () => isDrawn && spokenBlock(t, block),
    [isDrawn, t, block],
  );
  if (!isDrawn) return <View style={{height: picture.height}} />;
  return <LargePicture picture={picture} label={spoken} />;
}

export function BlockPicture({block, width}) {
  const {t} = useTranslation();
  const indent = indentOf(block);
  const picture = useMemo(
    () => blockPicture(block, width - indent),
    [block, width, indent],
  );
  return (
    <View style={[styles.block, {marginLeft: indent}]}>
      {block.kind === 'figure' && (
        <View style={styles.figure}>
          <Icon icon={Image} tone="soft" size={20} />
          <Label
            variant="caption"
            tone="soft"
            numberOfLines={1}
            style={styles.figureName}>
            {block.name || t('importScreen.drawing')}
          </Label>
        </View>
      )}
      {picture.marks.length > 0 && <Drawing block={block} picture={picture} />}
    </View>
  );
}
