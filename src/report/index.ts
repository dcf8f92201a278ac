// Load this with `import()`: it brings pdfkit, which launch must not pay for.
export { chooseFonts, type FontName, type Unprintable } from './choose-fonts';
export type { Watcher } from './write-report';
export { writeReport } from './write-report';
export { checkAttachments } from './package/check-attachments';
