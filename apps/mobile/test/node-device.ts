import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { SOCKET_PROTOCOL } from '@pgc/shared';
import { WebSocket } from 'ws';
import { newFolder, removeFolder } from '../../api/test/place';
import type { Device } from '../src/native/ports';
import { tabs as locks } from '../src/native/tabs';
import { nodeFiles } from './node-files';

export const forever = () => new Promise<never>(() => {});

function listenTo(emitter: EventEmitter, listener) {
  emitter.on('news', listener);
  return () => void emitter.off('news', listener);
}

function newSignal() {
  const changes = new EventEmitter().setMaxListeners(0);
  let value = true;
  return {
    current: () => value,
    subscribe: (listener) => listenTo(changes, listener),
    set: (next: boolean) => void changes.emit('news', (value = next)),
  };
}

export type Hardware = Awaited<ReturnType<typeof newHardware>>;

/** What outlives the app on a phone, or is shared by the tabs of a browser. */
export async function newHardware() {
  const folder = await newFolder();
  const { files, photos } = nodeFiles(join(folder, 'app'));
  const values = new Map<string, string>();
  const tabs = new EventEmitter().setMaxListeners(0);

  const hardware = {
    values,
    files,
    secret: null as string | null,
    allowsPlainHttp: true,
    notifications: new Map(),
    /** Every notification that was shown, withdrawn since or not. */
    alerts: [],
    badge: 0,
    online: newSignal(),
    foreground: newSignal(),
    /** Runs in place of each storage, file and photo call, so that a test can fail or hold it. */
    intercept: (_name: string, proceed: () => Promise<unknown>, _args: unknown[]) => proceed(),
    boot,
    async pick(bytes: Uint8Array, name: string) {
      const uri = join(folder, randomUUID());
      await writeFile(uri, bytes);
      return { uri, name, size: bytes.length };
    },
    remove: () => removeFolder(folder),
  };

  /** One run of the app. After `powerOff` none of its calls starts or returns. */
  function boot() {
    const onPowerOff = new Set<() => void>();
    let off = false;

    const guarded = (part) =>
      Object.fromEntries(
        Object.keys(part).map((name) => [
          name,
          async (...args) => {
            await nextTurn();
            if (off) return forever();
            const call = async () =>
              hardware.intercept(name, async () => part[name](...args), args);
            return call().finally(() => off && forever());
          },
        ]),
      );

    function untilPowerOff(work) {
      return new Promise((resolve, reject) => {
        const release = () => resolve(undefined);
        onPowerOff.add(release);
        work()
          .then(resolve, reject)
          .finally(() => onPowerOff.delete(release));
        if (off) release();
      });
    }

    const device = {
      online: hardware.online,
      foreground: hardware.foreground,
      files: guarded(files),
      photos: guarded(photos),
      allowsPlainHttp: hardware.allowsPlainHttp,
      newId: () => randomUUID(),
      storage: guarded({
        getAllKeys: () => [...values.keys()],
        getMany: (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
        setMany: (entries) => Object.keys(entries).forEach((key) => values.set(key, entries[key])),
        removeMany: (keys) => keys.forEach((key) => values.delete(key)),
      }),
      secrets: guarded({
        read: () => hardware.secret,
        write: (secret) => void (hardware.secret = secret),
      }),
      notifier: {
        platform: 'node',
        permission: async () => 'granted',
        requestPermission: async () => 'granted',
        async show(notice) {
          hardware.notifications.set(notice.id, notice);
          hardware.alerts.push(notice);
        },
        setBadge: async (count) => void (hardware.badge = count),
        async dismiss(matches) {
          for (const [id, { target }] of hardware.notifications) {
            if (!matches || (target && matches(target, id))) hardware.notifications.delete(id);
          }
        },
        onTap: () => () => {},
      },
      background: {
        keepRunning: async () => {},
        remindOfUnsent: async () => {},
        onRefresh() {},
        upload: null,
      },
      tabs: {
        exclusively: (name, work) =>
          locks
            .exclusively(folder + name, () => untilPowerOff(work))
            .finally(() => off && forever()),
        broadcast: (message) =>
          void (off || setImmediate(() => tabs.emit('news', device, message))),
        subscribe: (listener) =>
          listenTo(tabs, (sender, message) => sender === device || off || listener(message)),
      },
      openSocket(url, token) {
        const socket = new WebSocket(url, [SOCKET_PROTOCOL, token]);
        const terminate = () => socket.terminate();
        onPowerOff.add(terminate);
        return socket.once('close', () => onPowerOff.delete(terminate));
      },
    } as unknown as Device;

    function powerOff() {
      off = true;
      for (const end of onPowerOff) end();
    }

    return { device, powerOff };
  }

  return hardware;
}
