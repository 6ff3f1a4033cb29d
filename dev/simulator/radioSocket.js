const RECONNECT_DELAY_MS = 1000;
const INVALID_PAYLOAD_CLOSE_CODE = 1007;

/** Attaches the phone at the other end of `webSocket` to `radio`. */
const serveRadio = (radio, webSocket) => {
  const { sendRequest, detach } = radio.attachPhone(event => webSocket.send(JSON.stringify(event)));
  webSocket.addEventListener('close', detach);
  webSocket.addEventListener('error', detach);
  webSocket.addEventListener('message', ({ data }) => {
    try {
      sendRequest(JSON.parse(data));
    } catch {
      webSocket.close(INVALID_PAYLOAD_CLOSE_CODE, 'Message is not a valid radio request');
    }
  });
};

/** The radio that `serveRadio` serves at `url`. It emits `radioLost` when the socket closes. */
const createRemoteRadio = url => {
  const attachPhone = onEvent => {
    let webSocket = null;
    let reconnectTimer = null;

    const openSocket = () => {
      webSocket = new WebSocket(url);
      webSocket.onmessage = ({ data }) => onEvent(JSON.parse(data));
      // Every error is followed by a close event.
      webSocket.onerror = () => {};
      webSocket.onclose = () => {
        onEvent({ type: 'radioLost' });
        reconnectTimer = setTimeout(openSocket, RECONNECT_DELAY_MS);
      };
    };

    const sendRequest = request => {
      if (webSocket.readyState === WebSocket.OPEN) {
        webSocket.send(JSON.stringify(request));
      }
    };

    const detach = () => {
      clearTimeout(reconnectTimer);
      webSocket.onclose = null;
      webSocket.close();
    };

    openSocket();
    return { sendRequest, detach };
  };

  return { attachPhone };
};

export { createRemoteRadio, serveRadio };
