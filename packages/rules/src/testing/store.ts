import { FORMAT_VERSION } from '../storage/migrations'

const never = () => false

/** A key-value store in memory that can fail, be slow and be killed. */
export class MemoryStore {
  /** Whether reading or writing this key fails now. Reading '*' is listing the keys. */
  failsRead = never
  failsWrite = never
  /** The characters that fit. A full store still removes keys. */
  capacity = Infinity
  /** The app is killed after this many more writes: none after them reaches the data. */
  writesLeft = Infinity
  /** The key of each write that was made, in order. */
  written = []
  gate = Promise.resolve()

  constructor(entries = {}) {
    this.data = new Map(Object.entries(entries))
  }

  async readAll() {
    await this.gate
    if (this.failsRead('*')) throw new Error('cannot list the keys')
    const failing = ['journal', 'damage', ...this.data.keys()].filter(this.failsRead)
    return new Map([...this.data, ...failing.map((key) => [key, null])])
  }

  set(key, value) {
    return this.write([key], () => {
      if (!this.hasRoomFor(key, value)) throw new Error('the store is full')
      this.data.set(key, value)
    })
  }

  remove(keys) {
    return this.write(keys, () => keys.forEach((key) => this.data.delete(key)))
  }

  async write(keys, change) {
    await this.gate
    if (this.writesLeft <= 0 || keys.some(this.failsWrite)) throw new Error(`cannot write ${keys}`)
    change()
    this.writesLeft -= 1
    this.written.push(...keys)
  }

  hasRoomFor(key, value) {
    return (
      this.capacity === Infinity || JSON.stringify({ ...this.dump(), [key]: value }).length <= this.capacity
    )
  }

  /** Holds up the calls made from now on, until the function that it gives is called. */
  slowDown() {
    let release
    this.gate = new Promise((resolve) => (release = resolve))
    return release
  }

  recover() {
    this.failsRead = this.failsWrite = never
    this.capacity = Infinity
    this.gate = Promise.resolve()
  }

  dump() {
    return Object.fromEntries(this.data)
  }

  /** The data as it is now, in a healthy store that the running app can't reach. */
  copy() {
    return new MemoryStore(this.dump())
  }

  valueAt(key) {
    return JSON.parse(this.data.get(key)).data
  }

  put(key, data, version = FORMAT_VERSION) {
    this.data.set(key, JSON.stringify({ version, data }))
  }
}
