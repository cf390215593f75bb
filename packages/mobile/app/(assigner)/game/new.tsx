export { NewGameScreen as default } from '../../../src/components/gameEditor/GameEditorScreens';
