/** Runs `task` once, `delay` after the first request: later ones don't put it off. */
export function createAlarm(task) {
  let timer = null;

  function cancel() {
    clearTimeout(timer);
    timer = null;
  }

  return {
    cancel,
    request(delay) {
      timer ??= setTimeout(() => {
        timer = null;
        task();
      }, delay);
    },
  };
}
