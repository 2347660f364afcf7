import dynamic from 'next/dynamic';

async function loadApp() {
  const [{Quadrille}, {browserPlatform}] = await Promise.all([
    import('../lib/app'),
    import('../lib/platform/browser'),
  ]);
  return function LoadedApp() {
    return <Quadrille platform={browserPlatform} />;
  };
}

const BrowserApp = dynamic(loadApp, {ssr: false});

export default BrowserApp;
