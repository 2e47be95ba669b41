// All that Home can show without. Each module runs when it is first used, and Home does not wait for a browser to fetch them.
export { ConfirmSheet } from '../components/ConfirmSheet.js';
export { SaveNotice } from '../components/SaveNotice.js';
export { GuideScreen as Guide } from './guide/GuideScreen.js';
export { LadderScreen as Ladder } from './ladder/LadderScreen.js';
export { LimitReachedScreen as LimitReached } from './LimitReachedScreen.js';
export { OwnPuzzleScreen as OwnPuzzle } from './own/OwnPuzzleScreen.js';
export { TypeSudokuScreen as TypeSudoku } from './own/TypeSudokuScreen.js';
export { KeyStepsScreen as KeySteps } from './practice/KeyStepsScreen.js';
export { PracticeScreen as Practice } from './practice/PracticeScreen.js';
export { SOURCES } from './Puzzle/opening.js';
export { PuzzleScreen as Puzzle } from './Puzzle/PuzzleScreen.js';
export { SettingsScreen as Settings } from './settings/SettingsScreen.js';
export { StoreScreen as Store } from './StoreScreen.js';
export { DevicesScreen as Devices } from './sync/DevicesScreen.js';
export { GameCenterScreen as GameCenter } from './sync/GameCenterScreen.js';
export { SyncNotice } from './sync/SyncNotice.js';
export { TutorialScreen as Tutorial } from './tutorial/TutorialScreen.js';
