import { sizes, tones } from '@lapis/theme'
import type { ReactNode } from 'react'
import { useAppearance } from './appearance'
import { AppText } from './AppText'
import { Icon } from './Icon'
import type { IconName } from './icons'
import { Tappable, type TappableProps } from './Tappable'

export function Button({
  icon,
  tone = 'plain',
  style,
  ...props
}: TappableProps & { icon?: IconName }): ReactNode {
  const { ink } = tones[tone]
  return (
    <Tappable
      tone={tone}
      radius="xl"
      className="flex-row gap-2 px-4"
      style={{ minHeight: sizes.button, ...style }}
      {...props}
    >
      {icon && <Icon name={icon} color={ink} />}
      <AppText size="label" heavy centered color={ink}>
        {props.label}
      </AppText>
    </Tappable>
  )
}

export function IconButton({ icon, ...props }: TappableProps & { icon: IconName }): ReactNode {
  const side = sizes.target * useAppearance().zoom
  return (
    <Tappable style={{ width: side, height: side }} {...props}>
      <Icon name={icon} />
    </Tappable>
  )
}
