import {escapeMarkdown} from '../markdown';
import {Refusal} from '../work';
import {createItem} from './items';
import {LIMITS} from './limits';

/** A solver's answer as items: its formula, after its method and before its notes. */
export function answerItems({latex, typeName, formula, notes}, translate) {
  if (latex.length > LIMITS.latex) throw new Refusal('solveSheet.tooLong');
  const words = ({code, values}) => escapeMarkdown(translate(code, values));
  const sentence = (note) => words(note).replace(/\.?$/, '.');
  const text = (markdown) => createItem('text', {markdown});
  return [
    typeName && text(`${words(typeName)}:\n\n$$${formula}$$`),
    createItem('formula', {latex}),
    notes.length > 0 && text(notes.map(sentence).join(' ')),
  ].filter(Boolean);
}
