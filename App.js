import {Quadrille} from './lib/app';
import {phonePlatform} from './lib/platform/phone';

export function App() {
  return <Quadrille platform={phonePlatform} />;
}
