import {ActivityIndicator, StyleSheet} from 'react-native';
import {ErrorBoundary, colors, useDeferredMount} from '../ui';

const styles = StyleSheet.create({
  fill: {flex: 1},
});

function Deferred({options: {title, loadsSlowly}, children}) {
  if (useDeferredMount()) return children;
  return (
    loadsSlowly && (
      <ActivityIndicator
        aria-label={title}
        size="large"
        color={colors.blue}
        style={styles.fill}
      />
    )
  );
}

/** What goes round every screen. It is loaded and drawn after the tap, and fails alone. */
export const screenLayout = ({options, children}) => (
  <ErrorBoundary>
    <Deferred options={options}>{children}</Deferred>
  </ErrorBoundary>
);
