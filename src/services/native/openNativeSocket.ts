/** Unlike a browser's, React Native's WebSocket takes headers as its third argument. */
export function openNativeSocket(url: string, accessToken: string): WebSocket {
  return new WebSocket(url, null, {
    headers: { Authorization: `Bearer ${accessToken}` },
  });
}
