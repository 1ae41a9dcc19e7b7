export { GradeMapScreen as default } from '@/features/learn/GradeMapScreen'
