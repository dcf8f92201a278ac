/** Made by scripts/pdfjs-resources.cjs when Metro starts. */
declare module 'pdfjs-resources' {
  export const worker: string;
  /** In base64, by file name. */
  export const files: Record<string, string>;
}
