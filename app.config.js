export default {
  name: 'Logic Puzzles',
  slug: 'logic-puzzle-collection',
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};
