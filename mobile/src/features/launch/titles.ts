import { findTopic } from '@/content/catalog'
import type { Plan } from '@lapis/rules'
import type { TFunction } from 'i18next'

export function planTitle(t: TFunction, plan: Plan): string {
  switch (plan.kind) {
    case 'topic':
      return `${t(findTopic(plan.topicId)!.titleKey)} · ${t('common.level', { level: plan.level })}`
    case 'review':
      return `${t('map.review')} · ${t('common.grade', { grade: plan.grade })}`
    case 'final':
      return t('map.final')
    case 'warmup':
      return t('home.warmup')
    case 'game':
      return t('tabs.games')
  }
}
