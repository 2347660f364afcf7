import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COORDINATES, RESOLUTIONS} from '../../plot';
import {Label, MathInput, Slider} from '../../ui';
import {RangeRow} from '../graph';

const RESOLUTION_STEP = 8;

const styles = StyleSheet.create({
  resolution: {flexDirection: 'row', alignItems: 'center'},
  slider: {flex: 1},
  readout: {minWidth: 36, textAlign: 'right'},
});

function ImplicitFields({surface: {exprs, box}, onChange}) {
  const {t} = useTranslation();
  return (
    <>
      <MathInput
        hideLabel
        label={t('graph3d.equation')}
        placeholder={t('graph3d.equation')}
        value={exprs[0]}
        onChange={(latex) => onChange({exprs: [latex]})}
      />
      {COORDINATES.map((name, axis) => (
        <RangeRow
          key={name}
          name={name}
          min={box[2 * axis]}
          max={box[2 * axis + 1]}
          onChange={(min, max) =>
            onChange({box: box.toSpliced(2 * axis, 2, min, max)})
          }
        />
      ))}
    </>
  );
}

function ParametricFields({surface, onChange}) {
  const {t} = useTranslation();
  const {exprs} = surface;
  return (
    <>
      {COORDINATES.map((name, axis) => (
        <MathInput
          key={name}
          hideLabel
          label={t('graph3d.coordinate', {name})}
          prefix={`${name}=`}
          value={exprs[axis]}
          onChange={(latex) => onChange({exprs: exprs.with(axis, latex)})}
        />
      ))}
      <RangeRow
        name="u"
        min={surface.uMin}
        max={surface.uMax}
        onChange={(uMin, uMax) => onChange({uMin, uMax})}
      />
      <RangeRow
        name="v"
        min={surface.vMin}
        max={surface.vMax}
        onChange={(vMin, vMax) => onChange({vMin, vMax})}
      />
    </>
  );
}

export function ShapeFields({surface, onChange}) {
  const {t} = useTranslation();
  // Meshing waits until the slider is let go.
  const [resolution, setResolution] = useState(surface.resolution);
  const Fields =
    surface.kind === 'implicit' ? ImplicitFields : ParametricFields;
  return (
    <>
      <Fields surface={surface} onChange={onChange} />
      <View style={styles.resolution}>
        <View style={styles.slider}>
          <Slider
            {...RESOLUTIONS}
            step={RESOLUTION_STEP}
            label={t('graph3d.resolution')}
            value={resolution}
            onChange={setResolution}
            onCommit={(chosen) => onChange({resolution: chosen})}
          />
        </View>
        <Label aria-hidden variant="mono" style={styles.readout}>
          {resolution}
        </Label>
      </View>
    </>
  );
}
