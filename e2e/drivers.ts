// Playwright drives only its own patched builds of WebKit and Firefox. These drive the system's.
import { expect } from '@playwright/test'
import { execSync, spawn } from 'node:child_process'
import puppeteer from 'puppeteer-core'
import { Builder, By } from 'selenium-webdriver'
import { findFreePort } from 'selenium-webdriver/net/portprober'

export interface Driver {
  open(url: string): Promise<unknown>
  /** A real click, which lets the page play sound. */
  click(selector: string): Promise<unknown>
  type(selector: string, text: string): Promise<unknown>
  /** Gives the value of an expression in the page, awaited. */
  evaluate(expression: string): Promise<unknown>
  close(): Promise<unknown>
}

export async function firefox(): Promise<Driver> {
  const browser = await puppeteer.launch({
    browser: 'firefox',
    executablePath: execSync('command -v firefox-esr || command -v firefox', { encoding: 'utf8' }).trim(),
    defaultViewport: { width: 390, height: 844 },
    timeout: 120_000,
    // The test's server has no name, and Firefox has nowhere else to go.
    extraPrefsFirefox: { 'network.dns.disabled': true, 'network.proxy.type': 0 },
  })
  const page = await browser.newPage()
  return {
    open: (url) => page.goto(url),
    click: (selector) => page.click(selector),
    type: (selector, text) => page.type(selector, text),
    evaluate: (expression) => page.evaluate(expression),
    close: () => browser.close(),
  }
}

export async function webKit(): Promise<Driver> {
  const port = await findFreePort('127.0.0.1')
  const address = `http://127.0.0.1:${port}`
  const server = spawn('xvfb-run', ['--auto-servernum', 'WebKitWebDriver', `--port=${port}`], {
    detached: true,
    stdio: 'ignore',
    env: { ...process.env, WEBKIT_DISABLE_COMPOSITING_MODE: '1' },
  })
  // The whole group: the display, the driver and the browser.
  const stop = (): boolean => process.kill(-server.pid!)
  try {
    await expect(() => fetch(`${address}/status`)).toPass({ timeout: 60_000 })
    const browser = await new Builder()
      .usingServer(address)
      .withCapabilities({ browserName: 'MiniBrowser' })
      .build()
    return {
      open: (url) => browser.get(url),
      click: (selector) => browser.findElement(By.css(selector)).click(),
      type: (selector, text) => browser.findElement(By.css(selector)).sendKeys(text),
      evaluate: (expression) => browser.executeScript(`return ${expression}`),
      close: () => browser.quit().finally(stop),
    }
  } catch (error) {
    stop()
    throw error
  }
}
