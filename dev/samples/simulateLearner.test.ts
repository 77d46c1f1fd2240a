import { allChapters } from '../../content/allChapters';
import { SAMPLE_PROFILES } from './profiles';
import { simulateLearner } from './simulateLearner';

const TODAY = 20_000;

test.each(SAMPLE_PROFILES)('$title yields exactly its rating and test counts', profile => {
  const counts = { rating: 0, test: 0 };

  for (const event of simulateLearner(allChapters, profile, TODAY)) {
    counts[event.kind] += 1;
  }

  expect(counts).toEqual({ rating: profile.ratingCount, test: profile.testCount });
});
