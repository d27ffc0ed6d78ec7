const GATE_HOST = /^(?:accounts?|auth|consent|guce|idp?|login|myprivacy|signin|sso)\.[^.]+\./;
const GATE_PATH =
  /\/(?:(?:service|wp-)?log[-_]?[io]n|sign[-_]?in|auth(?:wall|orize)?|oauth2?|sso|(?:cookie|collect|privacy)?[-_]?consent|cookie[-_]?wall)(?:[/.;]|$)/i;
const GATE_TITLE =
  /^(?:(?:sign|log)[ -]?in(?:$| to | or | ?[-–|·•:])|before you continue|cookie consent)/i;

/** A gate in any language has to remember where the visitor was going. */
function remembers(landed: URL, asked: URL): boolean {
  if (asked.pathname === '/') return false;
  return [...landed.searchParams].some(
    ([name, value]) =>
      /next|return|continue|redirect_?(?:to|ur[il])?$|callback|dest|goto/i.test(name) &&
      value.includes(asked.pathname),
  );
}

/** Whether a redirect led to a sign-in or consent page in place of the page that was linked. */
export function landedOnGate(asked: URL, landed: URL, title: string | null): boolean {
  const place = (url: URL) => url.host.replace(/^www\./, '') + url.pathname.replace(/\/$/, '');
  if (place(asked) === place(landed)) return false;
  return (
    GATE_HOST.test(landed.hostname) ||
    GATE_PATH.test(landed.pathname) ||
    GATE_TITLE.test(title ?? '') ||
    remembers(landed, asked)
  );
}
