import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Button} from '../controls/Button';
import {Label} from '../controls/Label';
import {TARGET, colors, radius, space} from '../theme';

const SHOWN_AFTER_MS = 300;

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  meter: {flexGrow: 1, flexShrink: 1, gap: space.xs},
  track: {
    height: space.xs,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.hairline,
  },
  done: {height: '100%', backgroundColor: colors.blue},
});

/** Mount it while work runs. It stays unseen if the work is quick. */
export function Progress({label, value, onCancel, style}) {
  const {t} = useTranslation();
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsShown(true), SHOWN_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isShown) return null;

  const isMeasured = Number.isFinite(value);
  const percent = isMeasured ? Math.round(value * 100) : undefined;
  return (
    <View style={[styles.row, style]}>
      {!isMeasured && <ActivityIndicator aria-hidden color={colors.blue} />}
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.meter}>
        <Label variant="caption" tone="soft">
          {label}
        </Label>
        {isMeasured && (
          <View style={styles.track}>
            <View style={[styles.done, {width: `${percent}%`}]} />
          </View>
        )}
      </View>
      {onCancel && (
        <Button
          variant="link"
          label={t('common.cancel')}
          onPress={() => onCancel()}
        />
      )}
    </View>
  );
}
