export { GoHome as default } from '@/components/GoHome'
