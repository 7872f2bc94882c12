import { Text as SvgText } from 'react-native-svg';

import { fonts } from '@/constants/tokens';
import { LABEL_FONT_SIZE } from '@/domain/comparison/chartLabels';

/** From the vertical center of a line of text to its baseline. */
const BASELINE_OFFSET_EM = 0.35;

interface SvgLabelProps {
  x: number;
  /** The vertical center of the text. */
  y: number;
  color: string;
  anchor?: 'start' | 'middle' | 'end';
  isBold?: boolean;
  fontSize?: number;
  children: string;
}

export function SvgLabel({
  x,
  y,
  color,
  anchor = 'start',
  isBold = false,
  fontSize = LABEL_FONT_SIZE,
  children,
}: SvgLabelProps) {
  return (
    <SvgText
      transform={`translate(${x} ${y + fontSize * BASELINE_OFFSET_EM})`}
      fill={color}
      textAnchor={anchor}
      // The generic family applies where an exported image cannot load the app's fonts.
      fontFamily={`${isBold ? fonts.semibold : fonts.regular}, sans-serif`}
      fontSize={fontSize}
    >
      {children}
    </SvgText>
  );
}
