import { io } from 'socket.io-client';
import type { RealtimeService } from '../services/types';

const REFUSAL_RETRY_DELAY_MS = 10_000;

export function createSocketClient(apiUrl: string): RealtimeService {
  return {
    openConnection(token, listener) {
      const socket = io(apiUrl, { transports: ['websocket'], auth: { token } });
      socket.on('connect', () => listener.onConnectionChange(true));
      socket.on('disconnect', () => listener.onConnectionChange(false));
      socket.onAny(listener.onEvent);

      // Socket.IO does not retry a handshake that the server refused, as in a database outage.
      let retryTimer: ReturnType<typeof setTimeout>;
      socket.on('connect_error', () => {
        if (!socket.active) {
          retryTimer = setTimeout(
            () => socket.connect(),
            REFUSAL_RETRY_DELAY_MS,
          );
        }
      });

      return () => {
        clearTimeout(retryTimer);
        socket.disconnect();
      };
    },
  };
}
