const never = () => false

/** A key-value store in memory that can fail, be slow and be killed. */
export class MemoryStore {
  /** Whether reading or writing this key fails now. */
  failsRead = never
  failsWrite = never
  /** The app is killed after this many more writes: none after them reaches the data. */
  writesLeft = Infinity
  /** The key of each write that was made, in order. */
  written = []
  gate = Promise.resolve()

  constructor(entries = {}) {
    this.data = new Map(Object.entries(entries))
  }

  async get(key) {
    await this.gate
    if (this.failsRead(key)) throw new Error(`cannot read ${key}`)
    return this.data.get(key) ?? null
  }

  set(key, value) {
    return this.write(key, () => this.data.set(key, value))
  }

  remove(key) {
    return this.write(key, () => this.data.delete(key))
  }

  async write(key, change) {
    await this.gate
    if (this.writesLeft <= 0 || this.failsWrite(key)) throw new Error(`cannot write ${key}`)
    this.writesLeft -= 1
    this.written.push(key)
    change()
  }

  /** Holds up the calls made from now on, until the function that it gives is called. */
  slowDown() {
    let release
    this.gate = new Promise((resolve) => (release = resolve))
    return release
  }

  recover() {
    this.failsRead = this.failsWrite = never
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

  put(key, data, version = 1) {
    this.data.set(key, JSON.stringify({ version, data }))
  }
}
