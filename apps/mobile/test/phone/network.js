// React Native's network layer on top of Node's, so that the app talks to a real server.
const { readFileSync } = require('node:fs');
const { fileURLToPath } = require('node:url');

const { network } = globalThis.outside;

/** As on a phone, a part with a `uri` is read from disk, and needs a type. */
function toMultipart(form) {
  const multipart = new network.FormData();
  for (const { fieldName, string, uri, name, type } of form.getParts()) {
    if (uri && !type) throw new Error('Binary FormData part needs a content-type header.');
    if (uri)
      multipart.append(
        fieldName,
        new network.Blob([readFileSync(fileURLToPath(uri))], { type }),
        name,
      );
    else multipart.append(fieldName, string);
  }
  return multipart;
}

class XMLHttpRequest {
  onloadend = null;
  upload = new EventTarget();
  requestHeaders = {};
  responseHeaders = [];
  controller = new network.AbortController();

  open(method, url) {
    Object.assign(this, { method, url });
  }
  setRequestHeader(name, value) {
    this.requestHeaders[name.toLowerCase()] = value;
  }
  getAllResponseHeaders() {
    return this.responseHeaders.map((header) => header.join(': ')).join('\r\n');
  }
  abort() {
    this.controller.abort();
  }
  async send(data) {
    const { method, url, requestHeaders: headers, controller } = this;
    try {
      const body = data?.getParts ? toMultipart(data) : data;
      if (data?.getParts) delete headers['content-type'];
      const answer = await network.fetch(url, { method, headers, body, signal: controller.signal });
      this.responseText = await answer.text();
      this.responseHeaders = [...answer.headers];
      this.status = answer.status;
    } catch (error) {
      this.onerror?.(error);
    }
    this.onloadend?.();
  }
}

/** Expo's `fetch`, which streams its answer. */
function expoFetch(url, { signal, ...options } = {}) {
  const controller = new network.AbortController();
  signal?.addEventListener('abort', () => controller.abort());
  return network.fetch(url, { ...options, signal: controller.signal });
}

module.exports = {
  fetch: expoFetch,
  XMLHttpRequest,
  WebSocket: network.WebSocket,
  FormData: require('react-native/Libraries/Network/FormData').default,
};
