import {useEffect, useId, useSyncExternalStore} from 'react';
import {observable} from '../../work';

// The app's one open question and one toast. A phone shows nothing above a
// sheet that isn't inside it, so each sheet has a host and the newest one draws.

const NOTHING = {question: null, notice: null, hosts: []};
const prompts = observable(NOTHING);

const change = (changes) => prompts.set({...prompts.get(), ...changes});

export function answerQuestion(isConfirmed) {
  prompts.get().question?.resolve(isConfirmed);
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
    change({hosts: [...prompts.get().hosts, id]});
    return () => {
      const hosts = prompts.get().hosts.filter((host) => host !== id);
      change(hosts.length > 0 ? {hosts} : NOTHING);
    };
  }, [id]);
  return useSyncExternalStore(prompts.subscribe, () =>
    prompts.get().hosts.at(-1) === id ? prompts.get() : NOTHING,
  );
}
