import {Parser} from 'htmlparser2';
import {checkNesting} from '../limits';
import {normalise} from '../normalise';

const STRETCH = 20000;

const ATTRIBUTES = `(?:\\s+[\\w:-]+=(?:"[^"<]*"|'[^'<]*'|[\\w%]+))*\\s*/?>`;
export const TAG = new RegExp(
  `< ?(/?) ?((?:mml:)?[a-zA-Z][\\w-]*)${ATTRIBUTES}`,
  'y',
);
// Recognisers leave the < of an inequality unescaped in a cell.
const NOT_A_TAG = new RegExp(`<(?!!|/?[a-zA-Z][\\w:-]*${ATTRIBUTES})`, 'g');

/** Word puts a prefix on MathML's names. */
export const elementName = (tagName) =>
  tagName.toLowerCase().replace('mml:', '');

/** A tree of `{name, attributes, children, source}`, whose leaves are strings. */
export function* parseHtml(html) {
  const source = html.replace(NOT_A_TAG, '&lt;');
  const open = [{children: []}];
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        const element = {
          name: elementName(name),
          attributes,
          children: [],
          start: parser.startIndex,
        };
        open.at(-1).children.push(element);
        checkNesting(open.push(element));
      },
      ontext(decoded) {
        const text = normalise(decoded);
        const {children} = open.at(-1);
        children.push(
          typeof children.at(-1) === 'string' ? children.pop() + text : text,
        );
      },
      onclosetag() {
        const element = open.pop();
        element.source = source.slice(element.start, parser.endIndex + 1);
      },
    },
    {recognizeSelfClosing: true},
  );
  for (let at = 0; at < source.length; at += STRETCH) {
    parser.write(source.slice(at, at + STRETCH));
    yield;
  }
  parser.end();
  return open[0];
}
