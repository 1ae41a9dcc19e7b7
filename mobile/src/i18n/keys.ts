// Makes `t` accept only keys that exist: those of en.json, which every language has, and the content's own.
import type { ContentKey } from '@lapis/curriculum'
import type { ParseKeys } from 'i18next'
import type english from './locales/en.json'

declare module 'i18next' {
  interface CustomTypeOptions {
    keySeparator: false
    nsSeparator: false
    resources: { translation: typeof english & Record<ContentKey, string> }
  }
}

export type MessageKey = ParseKeys

/** A line that Lapis says. Its Italian has a clip. */
export type LapisKey = Extract<MessageKey, `lapis.${string}`>
