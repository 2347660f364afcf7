import './old-vm';
import {runJobs} from './jobs';

const {print} = globalThis;

runJobs().then(
  (lines) => print(JSON.stringify(lines)),
  (error) => print(JSON.stringify([error.stack])),
);
