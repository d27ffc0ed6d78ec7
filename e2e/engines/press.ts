import { expect } from 'vitest';
import type { Driver } from './driver';

/** The middle of the control with that name or line of text, if it is enabled and uncovered. */
function findControl(name: string) {
  for (const control of document.querySelectorAll('button, [role=button], input, textarea')) {
    const lines = [...control.querySelectorAll('[dir]')].map((line) => line.textContent);
    if (![control.getAttribute('aria-label'), ...lines].includes(name)) continue;
    if (control.matches('[aria-disabled=true]')) continue;
    control.scrollIntoView({ block: 'nearest' });
    const { left, top, width, height } = control.getBoundingClientRect();
    const [x, y] = [left + width / 2, top + height / 2].map(Math.round);
    if (!control.contains(document.elementFromPoint(x, y))) continue;
    window.foundControl = control;
    return [x, y];
  }
  return null;
}

/** Keeps the next click from the app if the control has moved away, as it can in a sliding sheet. */
function interceptMiss() {
  window.lastClick?.listening.abort();
  const click = (window.lastClick = {
    listening: new AbortController(),
    missed: false,
    isUp: false,
  });
  function check(event: Event) {
    if (!event.isTrusted) return;
    if (!click.isUp) click.missed ||= !event.composedPath().includes(window.foundControl);
    click.isUp ||= event.type === 'pointerup';
    if (!click.missed) return;
    event.preventDefault();
    event.stopImmediatePropagation();
  }
  for (const type of ['pointerdown', 'mousedown', 'pointerup', 'mouseup', 'click'])
    addEventListener(type, check, { capture: true, signal: click.listening.signal });
}

/** A page that knows of no click was loaded by it. */
function clickOutcome() {
  const { isUp = true, missed = false } = window.lastClick ?? {};
  return isUp && (missed ? 'missed' : 'hit');
}

export async function pressControl({ run, click }: Driver, name: string) {
  let place = null;
  let outcome;
  async function isAtRest() {
    const before = place;
    place = await run(findControl, name);
    return place !== null && String(place) === String(before);
  }
  while (outcome !== 'hit') {
    await expect.poll(isAtRest, { message: `Nothing called "${name}" to press` }).toBe(true);
    await run(interceptMiss);
    await click(place[0], place[1]);
    await expect.poll(async () => (outcome = await run(clickOutcome))).toBeTruthy();
  }
}
