/** What cameras, scanners and CAD programs call a file or a page, which says nothing about the drawing. */
const MACHINE_NAME =
  /^((img|image|dsc|dscn|pxl|photo|picture|camera picture|scan|screenshot|document|untitled|sheet|page|layout)[\d\s().-]*|[\da-f]{8}-[\da-f-]{27})$/i;

export const DRAWING_EXTENSION = /\.(pdf|jpe?g|png|hei[cf]|webp|avif|gif|bmp|tiff?)$/i;

export const namesNothing = (name: string): boolean => name === '' || MACHINE_NAME.test(name);

/** A first title for an imported file. `position` is its place in the register, from 1. */
export function suggestTitle(fileName: string, position: number, pageOfMany?: number): string {
  const name = fileName
    .replace(DRAWING_EXTENSION, '')
    .replace(/[_\s]+/g, ' ')
    .trim();
  if (namesNothing(name)) return `Drawing ${position}`;
  return pageOfMany ? `${name}, page ${pageOfMany}` : name;
}
