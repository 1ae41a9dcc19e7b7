import { findTopic } from '@/content/catalog'
import type { TFunction } from 'i18next'
import type { Plan } from './launch'

export function planTitle(t: TFunction, { topicId, level, grade }: Plan): string {
  const topic = findTopic(topicId)
  if (topic) return `${t(topic.titleKey)} · ${t('common.level', { level })}`
  return grade ? `${t('map.review')} · ${t('common.grade', { grade })}` : t('map.final')
}
