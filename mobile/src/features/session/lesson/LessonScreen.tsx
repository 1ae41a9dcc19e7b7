import { GoHome } from '@/components/GoHome'
import { findTopic } from '@/content/catalog'
import { useChunks } from '@/content/chunks'
import { useTranslation } from '@/i18n'
import { router, useLocalSearchParams } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { Player } from '../Player'
import { lessonScene } from './lessonScene'

/** A lesson seen again from the topic card. It leaves the saved session alone. */
export function LessonScreen(): ReactNode {
  const { t } = useTranslation()
  const { id, level } = useLocalSearchParams<{ id: string; level: string }>()
  const [at, setAt] = useState(0)
  const chunks = useChunks(findTopic(id) ? [id] : [])
  if (!chunks) return null
  const lesson = chunks[0]?.lessons.find((each) => String(each.level) === level)
  if (!lesson) return <GoHome />
  const close = (): void => router.dismissTo(`/topic/${id}`)
  return (
    <Player
      scene={lessonScene(t, lesson, at, setAt, close)}
      leave={{ testID: 'back', icon: 'back', label: t('common.back'), onPress: close }}
    />
  )
}
