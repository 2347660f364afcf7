import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SUBJECTS} from '../../reference';
import {Chip, Segmented, space} from '../../ui';

const styles = StyleSheet.create({
  picker: {gap: space.sm},
  topics: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs},
});

/** A subject and its topics. `isShown` is false while a search has taken the topic's place. */
export function TopicPicker({topic, isShown, onChange}) {
  const {t} = useTranslation();
  const {topics} = SUBJECTS.find((subject) => subject.topics.includes(topic));
  return (
    <View style={styles.picker}>
      <Segmented
        label={t('reference.subject')}
        options={SUBJECTS.map((subject) => ({
          value: subject.topics[0],
          label: t(`reference.subjects.${subject.id}`),
        }))}
        value={topics[0]}
        onChange={onChange}
      />
      <View style={styles.topics}>
        {topics.map((id) => (
          <Chip
            key={id}
            label={t(`reference.topics.${id}`)}
            selected={isShown && id === topic}
            onPress={() => onChange(id)}
          />
        ))}
      </View>
    </View>
  );
}
