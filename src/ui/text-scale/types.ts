export interface TypeStyle {
  fontSize: number;
  lineHeight: number;
}

/** Scales a type style to the user's text size. `limit` caps it, like `maxFontSizeMultiplier`. */
export type AtTextScale = <Style extends TypeStyle>(style: Style, limit?: number) => Style;
