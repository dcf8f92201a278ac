export interface TypeStyle {
  fontSize: number;
  lineHeight: number;
}

/** A type style at the user's text size, which `limit` holds back as `maxFontSizeMultiplier` does. */
export type AtTextScale = <Style extends TypeStyle>(style: Style, limit?: number) => Style;
