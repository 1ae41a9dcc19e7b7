export { GameScreen as default } from '@/features/games/GameScreen'
