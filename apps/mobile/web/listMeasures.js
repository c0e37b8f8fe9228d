// Takes the place of FlashList's own measuring on the web: see metro.config.js.
// A covered screen is `display: none` there, so every row measures zero, and the list draws
// thousands of them to fill its window. A hidden list keeps the sizes that it last had.
import * as own from '@shopify/flash-list/dist/recyclerview/utils/measureLayout.web';

export const { areDimensionsEqual, areDimensionsNotEqual, roundOffPixel } = own;

const isHidden = (element) => element.offsetParent === null;

function remembered(measure) {
  const sizes = new WeakMap();
  return (element, parent) => {
    if (!isHidden(element) || !sizes.has(element)) {
      sizes.set(element, measure(element, parent));
    }
    return sizes.get(element);
  };
}

export const measureParentSize = remembered(own.measureParentSize);
export const measureFirstChildLayout = remembered(own.measureFirstChildLayout);

export function measureItemLayout(item, known) {
  return known && isHidden(item)
    ? { x: 0, y: 0, width: known.width, height: known.height }
    : own.measureItemLayout(item, known);
}
