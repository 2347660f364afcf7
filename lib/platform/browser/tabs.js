import {createQueues} from '../queues';

const PRESENCE = 'quadrille-tab';

// Browsers offer locks only over HTTPS and on localhost.
const {locks} = navigator;
const channel = new BroadcastChannel('quadrille');

// Held for as long as the page lives, so that tabs can count each other.
locks?.request(PRESENCE, {mode: 'shared'}, () => new Promise(() => {}));

export const tabs = {
  exclusively: locks
    ? (name, task) => locks.request(`quadrille/${name}`, task)
    : createQueues(),

  async isAlone() {
    const {held = []} = (await locks?.query()) ?? {};
    return held.filter(({name}) => name === PRESENCE).length === 1;
  },

  announce: (news) => channel.postMessage(news),

  subscribe(listener) {
    const hear = ({data}) => listener(data);
    channel.addEventListener('message', hear);
    return () => channel.removeEventListener('message', hear);
  },
};
