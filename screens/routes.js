/** Every screen, by route name. Each is loaded when it is first opened, which keeps the start quick. */
export const ROUTES = {
  Home: () => require('./home/HomeScreen.js').HomeScreen,
  Puzzle: () => require('./Puzzle/PuzzleScreen.js').PuzzleScreen,
  Tutorial: () => require('./tutorial/TutorialScreen.js').TutorialScreen,
  Guide: () => require('./guide/GuideScreen.js').GuideScreen,
  Ladder: () => require('./ladder/LadderScreen.js').LadderScreen,
  Settings: () => require('./settings/SettingsScreen.js').SettingsScreen,
  Store: () => require('./StoreScreen.js').StoreScreen,
  LimitReached: () => require('./LimitReachedScreen.js').LimitReachedScreen,
  Devices: () => require('./sync/DevicesScreen.js').DevicesScreen,
  GameCenter: () => require('./sync/GameCenterScreen.js').GameCenterScreen,
};
