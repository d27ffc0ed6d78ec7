import { randomUUID } from 'node:crypto';
import { readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { endpoints, UPLOAD_PATH } from '@pgc/shared';
import PostalMime from 'postal-mime';
import { connectSocket } from './socket';

export const PASSWORD = 'Correct-Horse-42-battery';

function bodyOrThrow(what: string, { status, body }) {
  if (status < 300) return body;
  const error = new Error(`${what} answered ${status}: ${JSON.stringify(body)}`);
  throw Object.assign(error, { status, body, code: body?.error?.code, field: body?.error?.field });
}

export function clientOf(url: string, token?: string) {
  /** Objects go as JSON; strings, bytes and forms go as they are. Never throws for a status. */
  async function request(method: string, path: string, body?, headers = {}) {
    const isForm = body instanceof FormData;
    const isRaw = isForm || typeof body === 'string' || body instanceof Uint8Array;
    const response = await fetch(url + path, {
      method,
      body: isRaw ? body : JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && !isForm && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    const content = bytes.length === 0 ? undefined : isJson ? JSON.parse(String(bytes)) : bytes;
    return { status: response.status, headers: response.headers, body: content };
  }

  function attempt(
    name: keyof typeof endpoints,
    { params = {}, query = {}, body = undefined } = {},
  ) {
    const { method, path } = endpoints[name];
    const search = new URLSearchParams(
      Object.entries<string>(query).filter(([, value]) => value != null),
    );
    const filled = path.replace(/:(\w+)/g, (_match, key) => encodeURIComponent(params[key]));
    return request(method, search.size > 0 ? `${filled}?${search}` : filled, body);
  }

  function tryUpload(bytes: Uint8Array, name: string, fields = {}) {
    const form = new FormData();
    for (const [key, value] of Object.entries({ name, ...fields })) form.set(key, String(value));
    form.set('file', new Blob([bytes]), name);
    return request('POST', UPLOAD_PATH, form);
  }

  return {
    request,
    attempt,
    tryUpload,
    call: async (name: keyof typeof endpoints, input?) =>
      bodyOrThrow(name, await attempt(name, input)),
    upload: async (bytes: Uint8Array, name: string, fields?) =>
      bodyOrThrow(name, await tryUpload(bytes, name, fields)),
    connect: () => connectSocket(url, token),
  };
}

export async function parseMail(source: Buffer) {
  const { to, subject, text, headers } = await PostalMime.parse(source);
  const header = (name: string) => headers.find(({ key }) => key === name)?.value;
  return { to: to[0].address, subject, text, header, token: text.match(/token=([\w-]+)/)?.[1] };
}

export function signUpForm(name = 'Someone') {
  const email = `${randomUUID()}@example.org`;
  return {
    email,
    password: PASSWORD,
    display_name: name,
    birth_date: '1990-01-01',
    adult_confirmed: true,
  };
}

export type TestUser = Awaited<ReturnType<ReturnType<typeof visitorOf>['newUser']>>;

/** What can be done at a server without an account. */
export function visitorOf(url: string, dataDir: string) {
  const { request, attempt, call } = clientOf(url);
  const folder = join(dataDir, 'mail');
  const parsed = new Map<string, ReturnType<typeof parseMail>>();

  /** Oldest first. */
  async function mails() {
    const names = (await readdir(folder)).sort();
    for (const name of names) {
      if (!parsed.has(name)) parsed.set(name, readFile(join(folder, name)).then(parseMail));
    }
    return Promise.all(names.map((name) => parsed.get(name)));
  }

  async function newUser(name = 'Someone') {
    const form = signUpForm(name);
    const { email, password } = form;
    await call('signUp', { body: form });
    const mail = (await mails()).findLast(({ to }) => to === email);
    await call('verifyEmail', { body: { token: mail.token } });
    const { token, user } = await call('signIn', { body: { email, password } });
    return { id: user.id, name, token, email, password, ...clientOf(url, token) };
  }

  return { url, dataDir, request, attempt, call, mails, newUser };
}

export async function newGroup(owner: TestUser, ...members: TestUser[]) {
  const group = await owner.call('createGroup', { body: { name: 'Family', join_mode: 'invite' } });
  if (members.length === 0) return group;
  const { code } = await owner.call('createInvite', {
    params: { id: group.id },
    body: { max_uses: members.length },
  });
  for (const member of members) await member.call('joinGroup', { body: { code } });
  return group;
}
