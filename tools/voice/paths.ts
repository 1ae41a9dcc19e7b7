import path from 'node:path'

export const fromRoot = (...parts: string[]): string => path.join(__dirname, '..', '..', ...parts)
export const fromTool = (...parts: string[]): string => path.join(__dirname, ...parts)
