/**
 * When its connection fails in a browser, Firestore's transport probes the network by loading an
 * image from google.com. It needs the global `Image` for that, which a phone does not have.
 */
export function blockRemoteImages(): void {
  const policy = { httpEquiv: 'Content-Security-Policy', content: "img-src 'self' data: blob:" };
  document.head.append(Object.assign(document.createElement('meta'), policy));
}
