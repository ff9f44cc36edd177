import { webSocketDial } from '@/lib/base/webSocketDial';

export const dial = webSocketDial(WebSocket);
