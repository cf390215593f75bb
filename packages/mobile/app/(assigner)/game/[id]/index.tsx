export { GameDetailScreen as default } from '../../../../src/components/gameDetail/GameDetailScreen';
