// What the systems do to an app that is off screen: unless it has asked for time in the way that its
// system wants, its timers stop and its connections are cut. Import this before the app.
const notifee = require('@notifee/react-native').default;
const validate = require('@notifee/react-native/dist/validators/validateNotification').default;
const { registerTaskAsync } = require('expo-background-task');
const { defineTask } = require('expo-task-manager');
const { AppState, Platform } = require('react-native');
const { requests } = require('./background-modules');

const { network } = globalThis.outside;
const { XMLHttpRequest } = globalThis;
const real = { setTimeout, setInterval, clearTimeout, WebSocket };
const stateListeners = new Set();
const sockets = new Set();
/** What came due while the app was suspended, by its timer or request. */
const overdue = new Map();
let serviceTasks = 0;
let timeIsUp = false;
let woken = false;

const isSuspended = () =>
  AppState.currentState !== 'active' &&
  !woken &&
  (timeIsUp || !(Platform.OS === 'ios' ? requests.backgroundTime : serviceTasks > 0));

function enforce() {
  if (isSuspended()) return sockets.forEach((socket) => socket.terminate());
  for (const [key, run] of overdue) if (overdue.delete(key)) run();
}
real.setInterval(enforce, 10).unref();

const whenRunning = (key, run) => (isSuspended() ? overdue.set(key, run) : run());

const stoppable =
  (start) =>
  (run, ms, ...args) => {
    const timer = start(() => whenRunning(timer, () => run(...args)), ms);
    return timer;
  };

function clear(timer) {
  overdue.delete(timer);
  real.clearTimeout(timer);
}

Object.assign(globalThis, {
  setTimeout: stoppable(real.setTimeout),
  setInterval: stoppable(real.setInterval),
  clearTimeout: clear,
  clearInterval: clear,
  WebSocket: function (...args) {
    const socket = new real.WebSocket(...args);
    sockets.add(socket.on('close', () => sockets.delete(socket)).on('error', () => {}));
    if (system.link.refuses('socket')) socket.terminate();
    return socket;
  },
});

const { send } = XMLHttpRequest.prototype;
XMLHttpRequest.prototype.send = function (data) {
  if (!isSuspended() && !system.link.refuses(this.url)) return send.call(this, data);
  globalThis.setTimeout(() => {
    this.responseText = system.link.error;
    this.onerror?.({});
  }, 10);
};

AppState.addEventListener.mockImplementation((_type, listener) => {
  stateListeners.add(listener);
  return { remove: () => stateListeners.delete(listener) };
});

notifee.displayNotification.mockImplementation(async (unchecked) => {
  const notification = validate(unchecked);
  if (!notification.android?.asForegroundService) {
    return void system.tray.set(notification.id, notification);
  }
  if (!system.service) {
    serviceTasks++;
    notifee.registerForegroundService.mock.lastCall[0](notification).then(() => serviceTasks--);
  }
  system.service = notification;
});
notifee.stopForegroundService.mockImplementation(async () => void (system.service = null));
notifee.createTriggerNotification.mockImplementation(async (notification, { timestamp }) => {
  system.scheduled.set(notification.id, { ...validate(notification), timestamp });
});
notifee.cancelNotification.mockImplementation(async (id) => {
  system.tray.delete(id);
  system.scheduled.delete(id);
});

const pause = (ms) => new Promise((resolve) => real.setTimeout(resolve, ms));

/** Both systems give the app a moment to answer an event. */
async function wakeFor(event) {
  woken = true;
  timeIsUp = false;
  enforce();
  await event();
  await pause(200);
  woken = false;
  enforce();
}

const moveTo = (state) => () =>
  wakeFor(() => {
    AppState.currentState = state;
    for (const listener of [...stateListeners]) listener(state);
  });

const system = {
  tray: new Map(),
  scheduled: new Map(),
  service: null,
  link: { refuses: () => false, error: '' },
  requests,
  pause,
  isSuspended,
  lock: moveTo('background'),
  unlock: moveTo('active'),
  /** `refuses` is given each request's address, or 'socket'. */
  setLink(refuses = () => false, error = 'Failed to connect') {
    system.link = { refuses, error };
    if (refuses('socket')) sockets.forEach((socket) => socket.terminate());
  },
  /** iOS's 30 seconds are over, or Android has stopped the app. */
  endTime() {
    timeIsUp = true;
    requests.backgroundTime = false;
    enforce();
  },
  refresh() {
    const [name] = registerTaskAsync.mock.lastCall;
    return wakeFor(defineTask.mock.calls.findLast(([defined]) => defined === name)[1]);
  },
  /** iOS sends what it was given in any order, and wakes the app once all of it has gone. */
  async finishUploads() {
    const answers = [];
    for (const { url, bytes, options, resolve } of [...requests.uploads].reverse()) {
      const body = new network.FormData();
      for (const field of Object.entries(options.parameters)) body.append(...field);
      body.append(options.fieldName, new network.Blob([bytes], { type: options.mimeType }), 'part');
      const { httpMethod: method, headers } = options;
      const answer = await network.fetch(url, { method, headers, body });
      const result = { status: answer.status, body: await answer.text(), headers: {} };
      answers.push(() => resolve(result));
    }
    requests.uploads.clear();
    await wakeFor(() => answers.forEach((deliver) => deliver()));
  },
  /** Testing Library's `waitFor` would stop along with the app's timers. */
  async until(check) {
    for (const deadline = Date.now() + 45_000; ; await pause(25)) {
      try {
        return await check();
      } catch (error) {
        if (Date.now() > deadline) throw error;
      }
    }
  },
};

module.exports = { system };
