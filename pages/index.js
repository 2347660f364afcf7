import dynamic from 'next/dynamic';

async function loadApp() {
  const [{Quadrille, preload}, {browserPlatform}] = await Promise.all([
    import('../lib/app'),
    import('../lib/platform/browser'),
  ]);
  // Without it the app still runs, but needs the network to start again.
  navigator.serviceWorker?.register('/service-worker.js').catch(() => {});
  preload();
  return function LoadedApp() {
    return <Quadrille platform={browserPlatform} />;
  };
}

const BrowserApp = dynamic(loadApp, {ssr: false});

export default BrowserApp;
