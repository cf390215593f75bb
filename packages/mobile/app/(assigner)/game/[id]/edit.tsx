export { EditGameScreen as default } from '../../../../src/components/gameEditor/GameEditorScreens';
