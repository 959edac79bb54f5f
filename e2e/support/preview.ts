export const APP_PORT = Number(process.env.APP_PORT ?? 8090);
export const APP_URL = `http://localhost:${APP_PORT}`;
export const API_PORT = APP_PORT + 1;

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };
