import {useReducer} from 'react';
import {WebView} from 'react-native-webview';

// An address outside this list would open in the browser without our being asked.
const EVERY_ORIGIN = ['*'];

const isOwnPage = ({url}) => url === 'about:blank';

/** Shows a page of our own, which may run and load nothing. */
export function PageView({html}) {
  const [starts, restart] = useReducer((count) => count + 1, 0);
  return (
    <WebView
      key={starts}
      source={{html}}
      javaScriptEnabled={false}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={isOwnPage}
      onRenderProcessGone={restart}
      onContentProcessDidTerminate={restart}
    />
  );
}
