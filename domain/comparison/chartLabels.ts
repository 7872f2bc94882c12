import sortBy from 'lodash/sortBy';

import { countCharacters, truncateMiddle } from '../text';

export const LABEL_FONT_SIZE = 12;
export const LABEL_HEIGHT = 16;

const NARROW_CHARACTER_PATTERN = /[ .,:·'()fijlrt1]/;
const WIDE_CHARACTER_PATTERN = /[MWmw…%\u1100-\uFFFF]/;

/** A slight overestimate for Inter, since SVG text cannot be measured before it is drawn. */
export function estimateTextWidth(text: string, fontSize = LABEL_FONT_SIZE): number {
  let widthEm = 0;
  for (const character of text) {
    if (WIDE_CHARACTER_PATTERN.test(character)) widthEm += 1.02;
    else if (NARROW_CHARACTER_PATTERN.test(character)) widthEm += 0.44;
    else widthEm += character === character.toLowerCase() ? 0.64 : 0.74;
  }
  return widthEm * fontSize;
}

export function fitText(text: string, maxWidth: number, fontSize = LABEL_FONT_SIZE): string {
  let fittedText = text;
  let length = countCharacters(text);
  while (length > 3 && estimateTextWidth(fittedText, fontSize) > maxWidth) {
    length -= 1;
    fittedText = truncateMiddle(text, length);
  }
  return fittedText;
}

/** Moves labels apart vertically, keeping their order and keeping them above `maxY`. */
export function spreadLabels<Label extends { y: number }>(labels: Label[], maxY: number): Label[] {
  let previousY = -Infinity;
  return sortBy(labels, ({ y }) => y).map((label, index) => {
    const lowestY = maxY - (labels.length - 1 - index) * LABEL_HEIGHT;
    previousY = Math.min(Math.max(label.y, previousY + LABEL_HEIGHT), lowestY);
    return { ...label, y: previousY };
  });
}

interface CenteredLabel {
  x: number;
  y: number;
  text: string;
}

/** Drops each label that would overlap an earlier one. */
export function removeOverlappingLabels(labels: CenteredLabel[]): CenteredLabel[] {
  const keptLabels: CenteredLabel[] = [];
  for (const label of labels) {
    const overlaps = keptLabels.some(
      (other) =>
        Math.abs(other.y - label.y) < LABEL_HEIGHT &&
        Math.abs(other.x - label.x) <
          (estimateTextWidth(other.text) + estimateTextWidth(label.text)) / 2,
    );
    if (!overlaps) keptLabels.push(label);
  }
  return keptLabels;
}
