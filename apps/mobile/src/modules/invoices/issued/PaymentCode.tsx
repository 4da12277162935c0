import { QUIET_ZONE, sepaSymbol, symbolPath, upnSymbol } from '@tandem/core/payment-codes';
import { useMemo } from 'react';
import { PixelRatio, useWindowDimensions, View } from 'react-native';
import { QrCodeSvg } from 'react-native-qr-svg';
import { useColours } from '@/theme/look/skin';

export const CODE_LABELS = { upn: 'UPN QR', sepa: 'SEPA QR' };
export type CodeKind = keyof typeof CODE_LABELS;

const MAX_WIDTH = 300;
const SCREEN_MARGINS = 48;

/** Dark on white in both skins, with modules of whole pixels so that it scans off the screen. */
export function PaymentCode({ kind, payload }: { kind: CodeKind; payload: string }) {
  const colours = useColours();
  const width = Math.min(MAX_WIDTH, useWindowDimensions().width - SCREEN_MARGINS);
  const symbol = useMemo(() => (kind === 'upn' ? upnSymbol : sepaSymbol)(payload), [kind, payload]);
  const density = PixelRatio.get();
  const moduleSize = Math.floor((width * density) / (symbol.size + 2 * QUIET_ZONE)) / density;
  const path = useMemo(() => symbolPath(symbol, moduleSize), [symbol, moduleSize]);

  return (
    <View
      accessible
      role="img"
      aria-label={`${CODE_LABELS[kind]} code`}
      className="rounded-square bg-paper"
      style={{ padding: QUIET_ZONE * moduleSize }}
    >
      {/* The library's own encoder cannot make a UPN symbol, so it draws our path instead. */}
      <QrCodeSvg
        value="0"
        frameSize={symbol.size * moduleSize}
        backgroundColor={colours.paper}
        dotColor={colours.print}
        figurePathProps={{ d: path }}
        figureCircleProps={{ opacity: 0 }}
      />
    </View>
  );
}
