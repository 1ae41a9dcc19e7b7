export { PreviewScreen as default } from '@/features/worksheets/PreviewScreen'
