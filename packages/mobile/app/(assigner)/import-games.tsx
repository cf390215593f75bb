export { ImportGamesScreen as default } from '../../src/components/imports/ImportGamesScreen';
