// The scripts for a page are text, since Hermes keeps no function's source.

/**
 * Confines a page to its own origin and the others that are named, from the moment that it runs.
 * The web view refuses other requests too, but never sees a socket or where a redirect leads.
 */
export function guardScript(otherOrigins: string[]): string {
  const others = otherOrigins.join(' ');
  const policy = [
    "default-src 'self' data: blob: 'unsafe-inline' 'unsafe-eval'",
    `img-src 'self' data: blob: ${others}`,
    `connect-src 'self' data: blob: ${others}`,
    "form-action 'self'",
  ].join('; ');
  return `(() => {
    if (window.dashboardWidgetGuard) return;
    // A policy counts only inside a head, which may not exist yet. It outlasts its element.
    const head = document.createElement('head');
    const meta = head.appendChild(document.createElement('meta'));
    meta.httpEquiv = 'Content-Security-Policy';
    meta.content = ${JSON.stringify(policy)};
    (document.documentElement || document).appendChild(head).remove();
    // Chromium connects to a frame's host before it asks the policy, so such an address is never set.
    const ownOnly = (address) => {
      const link = Object.assign(document.createElement('a'), { href: address });
      return /^https?:$/.test(link.protocol) && link.origin !== location.origin ? 'about:blank' : address;
    };
    const frame = HTMLIFrameElement.prototype;
    const source = Object.getOwnPropertyDescriptor(frame, 'src');
    Object.defineProperty(frame, 'src', { ...source, set(address) { source.set.call(this, ownOnly(address)); } });
    frame.setAttribute = function (name, value) {
      Element.prototype.setAttribute.call(this, name, /^src$/i.test(name) ? ownOnly(value) : value);
    };
    // A service worker's requests pass neither this policy nor the web view's filter.
    delete Navigator.prototype.serviceWorker;
    // Nor does WebRTC, for which the server names public STUN servers.
    if (window.RTCPeerConnection) {
      const direct = (config) => ({ ...config, iceServers: [] });
      window.RTCPeerConnection = window.webkitRTCPeerConnection = class extends RTCPeerConnection {
        constructor(config) { super(direct(config)); }
        setConfiguration(config) { super.setConfiguration(direct(config)); }
      };
    }
    window.dashboardWidgetGuard = true;
  })();`;
}
