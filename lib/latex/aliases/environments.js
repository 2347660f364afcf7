import {replaceNode, tableOf, wordsOf} from '../syntax';

const named = (name) => [`\\begin{${name}}`, `\\end{${name}}`];
const small = (open, close) => [
  `\\left${open}\\begin{smallmatrix}`,
  `\\end{smallmatrix}\\right${close}`,
];

/** What opens and closes each environment that cannot stand in a formula. */
export const ENVIRONMENT_ALIASES = new Map(
  [
    ['equation displaymath math dmath subequations', ['', '']],
    ['align flalign eqnarray split', named('aligned')],
    ['alignat', named('alignedat')],
    ['gather multline multlined', named('gathered')],
    ['tabular darray', named('array')],
    ['dcases', named('cases')],
    ['pNiceMatrix', named('pmatrix')],
    ['bNiceMatrix', named('bmatrix')],
    ['vNiceMatrix', named('vmatrix')],
    ['psmallmatrix', small('(', ')')],
    ['bsmallmatrix', small('[', ']')],
  ].flatMap(([names, ends]) =>
    wordsOf(names).flatMap((name) => [
      [name, ends],
      [`${name}*`, ends],
    ]),
  ),
);

/** eqnarray has an & on each side of the relation; aligned only before it. */
function secondSeparators(body) {
  const separators = body.filter((node) => node.name === '&');
  let seen = 0;
  return tableOf(body).flatMap((cells) => {
    seen += cells.length - 1;
    return cells.length === 3 ? separators[seen - 1] : [];
  });
}

export function environmentEdits({name, begin, body, finish}) {
  const ends = ENVIRONMENT_ALIASES.get(name);
  if (!ends) return [];
  const spare = name.startsWith('eqnarray') ? secondSeparators(body) : [];
  return [
    replaceNode(begin, ends[0]),
    ...spare.map((separator) => replaceNode(separator, '')),
    ...(finish ? [replaceNode(finish, ends[1])] : []),
  ];
}
