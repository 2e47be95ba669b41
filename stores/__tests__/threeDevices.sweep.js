import * as fc from 'fast-check';
import { createStandInApi } from '../../testing/standInApi.js';
import { checkStory, stories } from '../../testing/threeDevices.js';

test.each([1, 2, 500])('three devices lose nothing in many more stories, with %d changes a page', (pageSize) =>
  fc.assert(
    fc.asyncProperty(stories, (story) => {
      const api = createStandInApi({ pageSize });
      return checkStory(story, () => api);
    }),
    { seed: pageSize, numRuns: 150 },
  ),
);
