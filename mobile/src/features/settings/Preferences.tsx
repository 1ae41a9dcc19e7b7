import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { Choices } from '@/components/Choices'
import { Icon } from '@/components/Icon'
import { View } from '@/components/primitives'
import { Tappable } from '@/components/Tappable'
import { useTranslation } from '@/i18n'
import { LANGUAGES } from '@/i18n/languages'
import { changeSettings, useSettings } from '@/stores/settings'
import { FONTS, TEXT_SCALES, VOICE_SPEEDS } from '@lapis/rules'
import type { ReactNode } from 'react'

function Toggle({ setting }: { setting: 'animations' | 'sounds' | 'autoRead' }): ReactNode {
  const { t } = useTranslation()
  const on = useSettings((settings) => settings[setting])
  const label = t(`settings.${setting}`)
  return (
    <Tappable
      testID={`toggle-${setting}`}
      label={label}
      chosen={on}
      className="flex-row flex-wrap gap-x-2 px-3 py-1"
      onPress={() => changeSettings({ [setting]: !on })}
    >
      <View className="max-w-full grow items-start">
        <AppText size="label">{label}</AppText>
      </View>
      <View className={`w-12 flex-row rounded-pill p-0.5 ${on ? 'justify-end bg-green-deep' : 'bg-outline'}`}>
        <View className="h-6 w-6 items-center justify-center rounded-pill bg-white">
          {on && <Icon name="check" size="small" color="green-deep" />}
        </View>
      </View>
    </Tappable>
  )
}

export function Preferences(): ReactNode {
  const { t } = useTranslation()
  const settings = useSettings()
  return (
    <>
      <Card title={t('settings.language')}>
        <Choices
          label={t('settings.language')}
          choices={Object.entries(LANGUAGES).map(([value, text]) => ({
            value,
            text,
            language: value,
            testID: `language-${value}`,
          }))}
          value={settings.uiLanguage}
          onChoose={(uiLanguage) => changeSettings({ uiLanguage })}
        />
        <AppText color="muted">{t('settings.languageNote')}</AppText>
      </Card>
      <Card title={t('settings.font')}>
        <Choices
          label={t('settings.font')}
          choices={FONTS.map((value) => ({
            value,
            text: t(`settings.font.${value}`),
            testID: `font-${value}`,
          }))}
          value={settings.font}
          onChoose={(font) => changeSettings({ font })}
        />
      </Card>
      <Card title={t('settings.textSize')}>
        <Choices
          label={t('settings.textSize')}
          choices={TEXT_SCALES.map((value) => ({
            value,
            text: t(`settings.textSize.${value}`),
            testID: `text-scale-${value}`,
          }))}
          value={settings.textScale}
          onChoose={(textScale) => changeSettings({ textScale })}
        />
      </Card>
      <Card title={t('settings.voiceSpeed')}>
        <Choices
          label={t('settings.voiceSpeed')}
          choices={VOICE_SPEEDS.map((value) => ({
            value,
            text: t(`settings.voiceSpeed.${value}`),
            testID: `voice-speed-${value}`,
          }))}
          value={settings.voiceSpeed}
          onChoose={(voiceSpeed) => changeSettings({ voiceSpeed })}
        />
      </Card>
      <Card title={t('settings.comfort')}>
        <Toggle setting="animations" />
        <Toggle setting="sounds" />
        <Toggle setting="autoRead" />
      </Card>
    </>
  )
}
