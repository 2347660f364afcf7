import {formulaPage} from '../../lib/typeset';

const {raw} = String;
const pageOf = (latex) => formulaPage(latex, {language: 'en'});

test('a page has MathML, and refers to no file', () => {
  const page = pageOf('α²');
  expect(page).toContain('<msup><mi>α</mi><mn>2</mn></msup>');
  expect(page.match(/url\((?!data:)/g)).toBeNull();
});

test.each([
  raw`\text{<script>alert(1)</script>}`,
  raw`\href{https://example.com}{x}`,
  raw`\includegraphics{https://example.com/a.png}`,
  raw`\frac{<img src=x>`,
  '{'.repeat(300),
])('%s stays text', (latex) => {
  const [, body] = pageOf(latex).split('<body>');
  expect(body).toContain('<math');
  expect(body).not.toMatch(/<(script|a|img)\b/);
});
