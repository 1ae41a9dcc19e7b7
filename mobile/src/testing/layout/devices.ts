import { Dimensions } from 'react-native'

const device = (width, height, [top, right, bottom, left]) => ({
  width: width + left + right,
  height: height + top + bottom,
  insets: { top, right, bottom, left },
})

/** Named by the room that is left inside the system's bars. */
export const DEVICES = {
  '320x548': device(320, 548, [20, 0, 0, 0]),
  '360x568': device(360, 568, [24, 0, 48, 0]),
  '375x647': device(375, 647, [20, 0, 0, 0]),
  '390x763': device(390, 763, [47, 0, 34, 0]),
  '844x390': device(844, 390, [0, 44, 21, 44]),
  '820x1136': device(820, 1136, [24, 0, 20, 0]),
}

/** The device that the app is on. */
export const current = { ...DEVICES['390x763'], fontScale: 1 }

export function setDevice(size, fontScale = 1) {
  if (!DEVICES[size]) throw new Error(`No device ${size}. There are ${Object.keys(DEVICES).join(', ')}.`)
  const { width, height } = Object.assign(current, DEVICES[size], { fontScale })
  const window = { width, height, scale: 3, fontScale }
  Dimensions.set({ window, screen: window })
}
