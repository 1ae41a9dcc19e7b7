export { LessonScreen as default } from '@/features/session/lesson/LessonScreen'
