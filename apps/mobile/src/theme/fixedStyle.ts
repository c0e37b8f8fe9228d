import { StyleSheet, type TextStyle } from 'react-native';

const known = new Map<string, TextStyle>();

/**
 * For a style that is worked out from props and takes only a few values. A browser then gets
 * a class, made once, where a plain object would be translated and set on every element.
 */
export function fixedStyle<Style extends TextStyle>(style: Style): Style {
  const key = JSON.stringify(style);
  if (!known.has(key)) known.set(key, StyleSheet.create({ style }).style);
  return known.get(key) as Style;
}
