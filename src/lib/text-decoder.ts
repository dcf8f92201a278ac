import { TextDecoder } from '@exodus/bytes/encoding-browser.js';

// pdfkit's font reader and jschardet ask for other encodings, and Expo's decoder knows only UTF-8.
// In a browser this import is the browser's own decoder.
Object.assign(globalThis, { TextDecoder });
