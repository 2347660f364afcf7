/** Gives `inTurn(name, task)`, which runs the tasks of one name one after another. */
export function createQueues() {
  const tails = new Map();
  return function inTurn(name, task) {
    const result = (tails.get(name) ?? Promise.resolve()).then(task);
    tails.set(
      name,
      result.then(
        () => {},
        () => {},
      ),
    );
    return result;
  };
}
