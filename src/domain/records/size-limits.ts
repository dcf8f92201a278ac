export const MEGABYTE = 1024 * 1024;

export const MAX_IMAGE_BYTES = 50 * MEGABYTE;
export const MAX_IMAGE_PIXELS = 200_000_000;
export const MAX_PDF_BYTES = 150 * MEGABYTE;
export const MAX_PDF_PAGES = 2000;
/** Of a set of drawings. The bytes are counted unpacked. */
export const MAX_SET_SHEETS = 2000;
export const MAX_SET_BYTES = 2048 * MEGABYTE;
/** Of one page of a PDF. The bytes are counted unpacked. */
export const MAX_PAGE_LINES = 1_000_000;
export const MAX_PAGE_BYTES = 100 * MEGABYTE;
export const MAX_PAGE_PICTURE_BYTES = 250 * MEGABYTE;
export const MAX_LOG_BYTES = 25 * MEGABYTE;
export const MAX_UNPACKED_LOG_BYTES = 250 * MEGABYTE;
export const MAX_LOG_WELDS = 50_000;

export const MAX_TEXT_LENGTH = 20_000;
export const MAX_PROJECT_NAME_LENGTH = 120;
/** A weld ID has to fit a pin and a table column. */
export const MAX_WELD_ID_LENGTH = 60;
/** A method shows beside the status, wherever that does. */
export const MAX_METHOD_LENGTH = 60;
/** The name of a project's own weld field heads a column. */
export const MAX_FIELD_NAME_LENGTH = 60;
