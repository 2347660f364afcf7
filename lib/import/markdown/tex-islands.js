// Mathpix and Nougat mix TeX's prose commands and environments into Markdown.
import {isKnownCommand} from '../../latex';
import {
  Scanner,
  isInnerMathEnvironment,
  isTextCommand,
  isTextOnlyCommand,
} from '../tex';

const DEFINED_NAME = /\\[a-zA-Z]+(?:#\d)*/y;

function environment(page, {0: opening, 1: name, index}) {
  const end = page.pairEnd(opening, `\\end{${name}}`, index + opening.length);
  const source = page.source.slice(index, end);
  // A matrix belongs to the bare formula around it, so it has to stay on that line.
  if (isInnerMathEnvironment(name))
    return {end, text: source.replaceAll('\n', '\r')};
  return {
    end,
    write: (reader) => reader.tex(source, /\n[ \t]*%| % /.test(source)),
    isBlock: true,
  };
}

/** Where the arguments that touch a command end. */
function argumentsEnd({source, job}, name, from) {
  const scanner = new Scanner(source, job.spend, false);
  scanner.at = from;
  scanner.take(/\*(?=[{[])/y);
  if (/(?:def|command)$/.test(name)) scanner.take(DEFINED_NAME);
  let argument = '';
  while (argument !== null && '{['.includes(scanner.peek())) {
    argument = scanner.bracketed(scanner.peek() === '{' ? '}' : ']');
  }
  return scanner.at;
}

function command(page, {0: name, index}) {
  const end = argumentsEnd(page, name, index + name.length);
  const source = page.source.slice(index, end);
  const holdsWords =
    !isKnownCommand(name) &&
    (isTextCommand(name) || /\{[^{}]*[a-z]{3}/.test(source.slice(0, 80)));
  const isProse =
    (isTextOnlyCommand(name) || holdsWords) && !page.isInBareFormula(index);
  if (isProse)
    return {end, write: (reader) => reader.tex(source), isBlock: true};
  return /\$|\\\(/.test(source) ? null : {end, text: source};
}

function styledGroup(page, {index}) {
  const end = argumentsEnd(page, '', index);
  return (
    end > index &&
    !page.isInBareFormula(index) && {
      end,
      write: (reader) => reader.tex(page.source.slice(index, end)),
    }
  );
}

export const TEX_ISLANDS = [
  {starts: '\\', opening: /\\begin\{([a-zA-Z]+\*?)\}/y, find: environment},
  {starts: '\\', opening: /\\end\{[a-zA-Z]+\*?\}/y, find: () => ({text: ''})},
  {starts: '\\', opening: /\\item\b ?/y, find: () => ({text: '- '})},
  {starts: '\\', opening: /\\[a-zA-Z]+/y, find: command},
  {
    starts: '\\',
    opening: /\\['"^~](?:\{\\?[a-zA-Z]\}|[aeiouAEIOUn])/y,
    find: (page, [accent]) => ({write: (reader) => reader.tex(accent)}),
  },
  {
    starts: '\\',
    opening: /\\\\(?:\[[\d.]+[a-z]{2}\])? *$/my,
    find: () => ({text: '  '}),
  },
  {
    starts: '{',
    opening: /\{\\(?:bf|it|em|bfseries|itshape) /y,
    find: styledGroup,
  },
];
