import dynamic from 'next/dynamic';
import app from '../../app.json';

async function loadApp() {
  const [{Quadrille}, {browserPlatform}, {SampleHintService}] =
    await Promise.all([
      import('../../lib/app'),
      import('../../lib/platform/browser'),
      import('../SampleHintService'),
    ]);
  const online = new SampleHintService(
    app.online,
    browserPlatform.connectivity,
  );
  return function DevApp() {
    return <Quadrille platform={browserPlatform} online={online} />;
  };
}

export default dynamic(loadApp, {ssr: false});
