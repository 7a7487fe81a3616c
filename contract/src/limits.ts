/** Limits and thresholds that the app and the functions both enforce. */
export const MIN_RECORDING_SECONDS = 3;
export const MAX_RECORDING_SECONDS = 30;
/** Native recorders overshoot their time limit, so the server accepts this much more. */
export const RECORDING_OVERSHOOT_SECONDS = 1;
export const MAX_AUDIO_BYTES = 12 * 1024 * 1024;

/** Longest side of the JPEG that the app uploads. */
export const UPLOAD_IMAGE_SIDE_PIXELS = 1600;
export const MAX_IMAGE_BYTES = 12 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 50_000_000;

export const MAX_JSON_BYTES = 128 * 1024;
export const REQUEST_TIMEOUT_MS = 25_000;

export const MAX_CANDIDATE_COUNT = 5;
/** The first candidate must score above this value. A photo’s alternatives may score lower. */
export const MIN_CONFIDENCE = 0.1;
export const LOW_CONFIDENCE = 0.4;
/** Smallest feature mark, as a fraction of the image area. */
export const MIN_FEATURE_MARK_AREA = 0.005;

export const MAX_QUESTION_LENGTH = 1000;
export const MAX_ANSWER_LENGTH = 2000;
export const CHAT_CONTEXT_MESSAGE_COUNT = 10;

export const MAX_SPECIES_NAME_LENGTH = 200;
export const MAX_SEARCH_RESULT_COUNT = 20;
