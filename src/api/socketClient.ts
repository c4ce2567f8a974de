import { io } from 'socket.io-client';
import type { RealtimeService } from '../services/types';

export function createSocketClient(apiUrl: string): RealtimeService {
  return {
    openConnection(token, listener) {
      const socket = io(apiUrl, { transports: ['websocket'], auth: { token } });
      socket.on('connect', () => listener.onConnectionChange(true));
      socket.on('disconnect', () => listener.onConnectionChange(false));
      socket.onAny(listener.onEvent);
      return () => {
        socket.disconnect();
      };
    },
  };
}
