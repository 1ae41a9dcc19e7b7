export * from './gaps'
export * from './items'
export * from './speech'
export * from './types'
