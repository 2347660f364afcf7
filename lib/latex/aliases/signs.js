import {wordsOf} from '../syntax';

/** Each word is one or more signs, and then the command that they stand for. */
const COMMANDS = `
  αalpha βbeta γgamma δdelta εvarepsilon ϵepsilon ζzeta ηeta θtheta ϑvartheta
  ιiota κkappa ϰvarkappa λlambda μµmu νnu ξxi πpi ϖvarpi ρrho ϱvarrho σsigma
  ςvarsigma τtau υupsilon φvarphi ϕphi χchi ψpsi ωomega ΓGamma Δ∆Delta ΘTheta
  ΛLambda ΞXi ΠPi ΣSigma ΥUpsilon ΦPhi ΨPsi ΩOmega
  ×✕⨯times ·⋅∙・•cdot ÷div ±pm ∓mp ∘◦circ ⊕oplus ⊖ominus ⊗otimes ⊙odot ⋆star
  ≤le ≥ge ⩽leqslant ⩾geqslant ≦leqq ≧geqq ≠ne ≈approx ≡equiv ≅≌cong ∼～sim
  ∽backsim ≃simeq ≐doteq ≒fallingdotseq ≜triangleq ∝propto ≪ll ≫gg ≮nless ≯ngtr
  ≰nleq ≱ngeq ≲lesssim ≳gtrsim ≺prec ≻succ ⪯preceq ⪰succeq ∣mid ∤nmid ∥parallel
  ∦nparallel ⊥⟂perp ⊤top ⊢vdash ⊨models
  ∈∊in ∉notin ∋ni ⊂subset ⊃supset ⊆subseteq ⊇supseteq ⊊subsetneq ⫋subsetneqq
  ⊈nsubseteq ∪cup ∩cap ⋃bigcup ⋂bigcap ∖setminus ∅⌀varnothing ∁complement
  ∀forall ∃exists ∄nexists ¬neg ∧wedge ∨vee ∴therefore ∵because
  →to ←leftarrow ↔leftrightarrow ⇒Rightarrow ⇐Leftarrow ⇔Leftrightarrow ↦mapsto
  ⟶longrightarrow ⟵longleftarrow ⟹Longrightarrow ⟸Longleftarrow
  ⟺Longleftrightarrow ↑uparrow ↓downarrow ↗nearrow ↘searrow ↪hookrightarrow
  ⇌rightleftharpoons
  ∑sum ∏prod ∫int ∬iint ∭iiint ∮oint ∂partial ∇nabla ∞infty ℏħhbar ℓell ℜRe ℑIm
  ℵaleph ℘wp ∠angle ∡measuredangle △▵triangle □☐◻square ∎■blacksquare †dagger
  ✓checkmark …ldots ⋯cdots ⋮vdots ⋱ddots ⟨〈langle ⟩〉rangle ⌊lfloor ⌋rfloor
  ⌈lceil ⌉rceil ＼backslash £pounds §S
  ‖| ｛{ ｝} ％% ＃# ＆& ＄$ ＿_`;

const OTHERS = [
  ['−–—‐‑‒﹣', '-'],
  ['∗', '*'],
  ['⁄∕', '/'],
  ['∶', ':'],
  ['≔', ':='],
  ['、', ','],
  ['。', '.'],
  ['【〔', '['],
  ['】〕', ']'],
  ['%', '\\%'],
  ['⊄', '\\not\\subset'],
  ['≢', '\\not\\equiv'],
  ['ο', 'o'],
  ['▒\u00ad\u200b\u200c\u200d\u200e\u200f\u2060\u2061\u2062\u2063\ufeff', ''],
];

const GREEK_CAPITALS = 'ΑΒΕΖΗΙΚΜΝΟΡΤΧ';
const LATIN_TWINS = 'ABEZHIKMNOPTX';

const SIGNS = new Map([
  ...wordsOf(COMMANDS).flatMap((word) => {
    const nameAt = word.search(/[!-~]/);
    const command = `\\${word.slice(nameAt)}`;
    return [...word.slice(0, nameAt)].map((sign) => [sign, command]);
  }),
  ...OTHERS.flatMap(([signs, latex]) =>
    [...signs].map((sign) => [sign, latex]),
  ),
  ...[...GREEK_CAPITALS].map((sign, index) => [sign, LATIN_TWINS[index]]),
]);

const ALPHABETS = [
  [/[ℂℍℕℙℚℝℤ\u{1d538}-\u{1d56b}]/u, '\\mathbb'],
  [/[ℬℰℱℋℐℒℳℛ\u{1d49c}-\u{1d503}]/u, '\\mathcal'],
  [/[ℭℌℨ\u{1d504}-\u{1d537}]/u, '\\mathfrak'],
  [/[\u{1d400}-\u{1d433}]/u, '\\mathbf'],
  [/[\u{1d468}-\u{1d49b}]/u, '\\boldsymbol'],
];

const CIRCLED = /[①-⓿]/;

/** The LaTeX for a character that means the same wherever it stands. */
export function signLatex(character) {
  if (SIGNS.has(character)) return SIGNS.get(character);
  // Unicode itself knows the plain form of full-width and styled characters.
  const plain = character.normalize('NFKC');
  if (plain.includes('⁄')) return `\\frac{${plain.replace('⁄', '}{')}}`;
  if (!/^[ -~]$/.test(plain)) return SIGNS.get(plain);
  if (CIRCLED.test(character) || '\\{}%#&$'.includes(plain)) return undefined;
  const font = ALPHABETS.find(([letters]) => letters.test(character))?.[1];
  return font ? `${font}{${plain}}` : plain;
}
