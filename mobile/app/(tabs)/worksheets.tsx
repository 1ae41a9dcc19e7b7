export { WorksheetsScreen as default } from '@/features/worksheets/WorksheetsScreen'
