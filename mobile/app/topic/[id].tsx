export { TopicScreen as default } from '@/features/learn/TopicScreen'
