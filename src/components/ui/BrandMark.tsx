import { memo, type ReactElement } from 'react';
import { SvgXml } from 'react-native-svg';

import { buildBrandMarkSvg } from '@/theme/brandMark';

interface BrandMarkProps {
  size: number;
  lineColor?: string;
  holdColor?: string;
}

export const BrandMark = memo(function BrandMark({
  size,
  lineColor,
  holdColor,
}: BrandMarkProps): ReactElement {
  return (
    <SvgXml aria-hidden width={size} height={size} xml={buildBrandMarkSvg(lineColor, holdColor)} />
  );
});
