export { Connection, type ConnectionOptions, type HaWebSocket } from 'home-assistant-js-websocket';
