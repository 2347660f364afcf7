import {OnlineService} from '../lib/services';

const SLOW_REPLY_MS = 5000;

/**
 * Answers Ask AI with no server: with an error for the formula 500, slowly for
 * 408, and at once for any other. Searching and being offline are real.
 */
export class SampleHintService extends OnlineService {
  hasHints = true;

  sample =
    'This is a sample hint from the development build. Bring every term to one side, then look for a common factor.';

  async requestHint(latex) {
    if (latex === '500')
      throw new Error('The sample hint service failed on purpose.');
    await new Promise((resolve) => {
      setTimeout(resolve, latex === '408' ? SLOW_REPLY_MS : 0);
    });
    return this.sample;
  }
}
