import {Refusal} from '../../work';

function listenToWindow(handlers) {
  const controller = new AbortController();
  Object.entries(handlers).forEach(([type, handler]) =>
    window.addEventListener(type, handler, {signal: controller.signal}),
  );
  return () => controller.abort();
}

export const watchForeground = (listener) =>
  listenToWindow({
    visibilitychange: () => listener(!document.hidden),
    pagehide: () => listener(false),
  });

export const connectivity = {
  isOnline: async () => navigator.onLine,
  subscribe(listener) {
    const tell = () => listener(navigator.onLine);
    tell();
    return listenToWindow({online: tell, offline: tell});
  },
};

export const clipboard = {
  async read() {
    try {
      return await navigator.clipboard.readText();
    } catch {
      throw new Refusal('store.pasteRefused');
    }
  },
  async write(text) {
    try {
      await navigator.clipboard.writeText(text);
    } catch {
      throw new Refusal('store.copyRefused');
    }
  },
};
