export const API_PORT = process.env.PORT || '4000';
export const METRO_PORT = process.env.METRO_PORT || '8081';
export const PREVIEW_PORT = process.env.PREVIEW_PORT || '8082';

export const DEV_API_URL = `http://localhost:${API_PORT}`;
