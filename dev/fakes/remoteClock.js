/** Makes a fake `clock` follow the preview server's. Resolves after the first update. */
const followRemoteClock = (clock, url) =>
  new Promise((resolve, reject) => {
    const socket = new WebSocket(url);
    socket.onmessage = ({ data }) => {
      clock.setOffset(Number(data));
      resolve();
    };
    socket.onerror = () => reject(new Error(`Cannot connect to ${url}. Is "npm run dev" running?`));
  });

export { followRemoteClock };
