import type {OpenSocket} from './PlatformServices';

export const openWebSocket: OpenSocket = (url, handlers) => {
  const socket = new WebSocket(url);
  socket.onmessage = message => handlers.onMessage(message.data);
  socket.onclose = () => handlers.onClose();

  return () => {
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
};
