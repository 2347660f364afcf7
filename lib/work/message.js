/** Something to tell the user. `code` is a key in lib/app/languages. */
export const message = (code, values = {}) => ({code, values});

/** Thrown when work stops for a reason that the user can be told. */
export class Refusal extends Error {
  constructor(code, values = {}) {
    super(code);
    this.name = 'Refusal';
    this.code = code;
    this.values = values;
  }
}

export const distinctMessages = (messages) =>
  messages.length < 2
    ? messages
    : [
        ...new Map(
          messages.map((each) => [JSON.stringify(each), each]),
        ).values(),
      ];
