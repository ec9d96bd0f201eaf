// What both the app and the server's share pictures draw.
export * from './colors';
export * from './facades';
export * from './house';
