export { HomeScreen as default } from '@/features/learn/HomeScreen'
