import {newId} from '../../document';
import {createQueues} from '../queues';

// Browsers offer locks only over HTTPS and on localhost.
const {locks} = navigator;
const channel = new BroadcastChannel('quadrille');
const thisTab = newId();

const claimOn = (name, tab = '') => `quadrille-claim/${name}/${tab}`;

export const tabs = {
  exclusively: locks
    ? (name, task) => locks.request(`quadrille/${name}`, task)
    : createQueues(),

  /** Tells other tabs that `name` is in use, until what it gives is called or the tab closes. */
  claim(name) {
    let end;
    const ended = new Promise((resolve) => {
      end = resolve;
    });
    const released = locks?.request(
      claimOn(name, thisTab),
      {mode: 'shared'},
      () => ended,
    );
    return async () => {
      end();
      await released;
    };
  },

  /** Null where the browser can't tell. */
  async isClaimedElsewhere(name) {
    if (!locks) return null;
    const {held} = await locks.query();
    return held.some(
      (lock) =>
        lock.name.startsWith(claimOn(name)) &&
        lock.name !== claimOn(name, thisTab),
    );
  },

  announce: (news) => channel.postMessage(news),

  subscribe(listener) {
    const hear = ({data}) => listener(data);
    channel.addEventListener('message', hear);
    return () => channel.removeEventListener('message', hear);
  },
};
