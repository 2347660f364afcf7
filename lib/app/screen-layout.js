import {ErrorBoundary, useDeferredMount} from '../ui';

function Deferred({children}) {
  return useDeferredMount() && children;
}

/** What goes round every screen. It is loaded and drawn after the tap, and fails alone. */
export const screenLayout = ({children}) => (
  <ErrorBoundary>
    <Deferred>{children}</Deferred>
  </ErrorBoundary>
);
