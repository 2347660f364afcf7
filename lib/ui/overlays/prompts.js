import {useEffect, useId, useSyncExternalStore} from 'react';

// The app's one open question and one toast. A phone shows nothing above a
// sheet that isn't inside it, so each sheet has a host and the newest one draws.

const NOTHING = {question: null, notice: null, hosts: []};
const listeners = new Set();
let prompts = NOTHING;

function change(changes) {
  prompts = {...prompts, ...changes};
  listeners.forEach((listener) => listener());
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function answerQuestion(isConfirmed) {
  prompts.question?.resolve(isConfirmed);
  change({question: null});
}

/** Asks `{title, body, action, destructive}`, and resolves with the answer. */
export function confirm(question) {
  answerQuestion(false);
  return new Promise((resolve) => {
    change({question: {...question, resolve}});
  });
}

export const toast = (text, {action} = {}) => change({notice: {text, action}});

export const dismissToast = () => change({notice: null});

/** What the calling host should draw. */
export function useHostedPrompts() {
  const id = useId();
  useEffect(() => {
    change({hosts: [...prompts.hosts, id]});
    return () => {
      const hosts = prompts.hosts.filter((host) => host !== id);
      change(hosts.length > 0 ? {hosts} : NOTHING);
    };
  }, [id]);
  return useSyncExternalStore(subscribe, () =>
    prompts.hosts.at(-1) === id ? prompts : NOTHING,
  );
}
