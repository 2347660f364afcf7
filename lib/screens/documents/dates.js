const STYLES = {
  time: {hour: 'numeric', minute: '2-digit'},
  day: {day: 'numeric', month: 'short'},
  dayAndYear: {day: 'numeric', month: 'short', year: 'numeric'},
};

const isSameDay = (one, other) => one.toDateString() === other.toDateString();

/** When a document was modified, as briefly as its age allows. */
export function modifiedText(updatedAt, {t, language}, now = new Date()) {
  const date = new Date(updatedAt);
  const written = (style) => date.toLocaleString(language, STYLES[style]);
  const yesterday = new Date(
    now.getFullYear(),
    now.getMonth(),
    now.getDate() - 1,
  );
  if (isSameDay(date, now))
    return t('documents.today', {time: written('time')});
  if (isSameDay(date, yesterday)) return t('documents.yesterday');
  return written(
    date.getFullYear() === now.getFullYear() ? 'day' : 'dayAndYear',
  );
}
