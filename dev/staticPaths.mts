export const GUIDE_URL_PATH = '/guide';
export const MEDIAPIPE_URL_PATH = '/mediapipe';
