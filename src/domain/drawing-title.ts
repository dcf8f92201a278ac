/** What cameras, scanners and pickers call a file, which says nothing about the drawing. */
const MACHINE_NAME =
  /^((img|image|dsc|dscn|pxl|photo|picture|camera picture|scan|screenshot|document|untitled)[\d\s().-]*|[\da-f]{8}-[\da-f-]{27})$/i;

/** A first title for an imported file. `position` is its place in the register, from 1. */
export function suggestTitle(fileName: string, position: number, pageOfMany?: number): string {
  const name = fileName
    .replace(/\.(pdf|jpe?g|png|hei[cf]|webp|avif|gif|bmp|tiff?)$/i, '')
    .replace(/[_\s]+/g, ' ')
    .trim();
  if (name === '' || MACHINE_NAME.test(name)) return `Drawing ${position}`;
  return pageOfMany ? `${name}, page ${pageOfMany}` : name;
}
