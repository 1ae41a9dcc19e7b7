import { isCramped, useAppearance } from '@/components/appearance'
import { Button, IconButton } from '@/components/Button'
import { Card } from '@/components/Card'
import { Dialog, Erase } from '@/components/Dialog'
import { Problem } from '@/components/Field'
import { View } from '@/components/primitives'
import { Tappable } from '@/components/Tappable'
import { goHome } from '@/components/GoHome'
import { useTranslation } from '@/i18n'
import { dispatch, useProfileId, useSaved } from '@/stores/saved'
import { MAX_PROFILES, type Profile } from '@lapis/rules'
import { useState, type ReactNode } from 'react'
import { ChildLabel } from './ChildLabel'

export function ProfileList({ onEdit }: { onEdit: (profile?: Profile) => void }): ReactNode {
  const { t } = useTranslation()
  // With large text, Edit and Delete go below the name.
  const stacked = isCramped(useAppearance())
  const profiles = useSaved(({ saved }) => saved.profiles)
  const activeId = useProfileId()
  // The long-press menu and the confirmation are one dialog, as iOS can't swap one modal for another at once.
  const [asked, setAsked] = useState<{ profile: Profile; deleting: boolean }>()
  const [refused, setRefused] = useState(false)
  const full = profiles.length >= MAX_PROFILES
  const askToDelete = (profile: Profile): void => setAsked({ profile, deleting: true })
  const remove = ({ id }: Profile): void => {
    setAsked(undefined)
    dispatch({ type: 'profileDeleted', id })
    if (profiles.length === 1) goHome()
  }
  return (
    <Card title={t('settings.profiles')}>
      {profiles.map((profile, index) => {
        const { id, name } = profile
        const active = id === activeId
        return (
          <View key={id} className={stacked ? 'gap-1' : 'flex-row items-center gap-1'}>
            <Tappable
              testID={`profile-row-${index}`}
              label={t('profile.use', { name })}
              chosen={active}
              tone={active ? 'chosen' : 'plain'}
              className="px-2 py-1"
              style={stacked ? undefined : { flex: 1 }}
              onPress={() => dispatch({ type: 'settingsChanged', changes: { activeProfileId: id } })}
              onLongPress={() => setAsked({ profile, deleting: false })}
            >
              <ChildLabel profile={profile} note={active ? t('profile.inUse') : undefined} />
            </Tappable>
            <View className="flex-row justify-end gap-1">
              <IconButton
                testID={`profile-edit-${index}`}
                icon="edit"
                label={t('profile.editNamed', { name })}
                onPress={() => onEdit(profile)}
              />
              <IconButton
                testID={`profile-delete-${index}`}
                icon="delete"
                label={t('profile.deleteNamed', { name })}
                onPress={() => askToDelete(profile)}
              />
            </View>
          </View>
        )
      })}
      <Button
        testID="profile-add"
        icon="add"
        label={t('profile.add')}
        onPress={() => (full ? setRefused(true) : onEdit())}
      />
      {refused && (
        <Dialog title={t('profile.add')} onClose={() => setRefused(false)}>
          <Problem>{t('profile.full')}</Problem>
        </Dialog>
      )}
      {asked && (
        <Dialog
          title={
            asked.deleting ? t('profile.deleteQuestion', { name: asked.profile.name }) : asked.profile.name
          }
          onClose={() => setAsked(undefined)}
        >
          <ChildLabel testID="dialog-child" profile={asked.profile} />
          {asked.deleting ? (
            <Erase
              warning={t('profile.deleteWarning')}
              action={t('profile.delete')}
              onConfirm={() => remove(asked.profile)}
            />
          ) : (
            <>
              <Button
                testID="menu-edit"
                icon="edit"
                label={t('profile.edit')}
                onPress={() => onEdit(asked.profile)}
              />
              <Button
                testID="menu-delete"
                icon="delete"
                label={t('profile.delete')}
                onPress={() => askToDelete(asked.profile)}
              />
            </>
          )}
        </Dialog>
      )}
    </Card>
  )
}
