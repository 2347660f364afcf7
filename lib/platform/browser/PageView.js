const FILL = {flex: 1, minHeight: 0, border: 0};

/** Shows a page of our own, which may run and load nothing. */
export function PageView({html, title}) {
  return <iframe title={title} srcDoc={html} sandbox="" style={FILL} />;
}
