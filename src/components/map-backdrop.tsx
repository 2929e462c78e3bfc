import { useId, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
  Svg,
} from 'react-native-svg';

import { DRAWN_RADIUS, getMapView, type CountryOutline } from '@/map/map-view';
import { FOCUS_SIZE } from '@/map/world-map';
import { useColors, type ColorName } from '@/ui/theme';

// In map units.
const FOCUS_MARGIN = 24;
const ATMOSPHERE_HEIGHT = 40;
const GLOW_RADIUS = 150;

const MIN_SCALE = 0.45;

interface MapBackdropProps {
  /** Null or an unknown code shows the globe. */
  countryCode: string | null;
  color: ColorName;
  /** The horizontal band that holds the country, or the top of the globe. */
  focus: { top: number; height: number };
}

export function MapBackdrop(props: MapBackdropProps): ReactElement {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  return (
    <View
      aria-hidden
      testID="map-backdrop"
      style={[StyleSheet.absoluteFill, styles.backdrop]}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
    >
      {layout && <MapImage {...props} width={layout.width} height={layout.height} />}
    </View>
  );
}

interface Size {
  width: number;
  height: number;
}

function MapImage({
  countryCode,
  color,
  focus,
  width,
  height,
}: MapBackdropProps & Size): ReactElement {
  const colors = useColors();
  const { globeRadius, landPath, country } = getMapView(countryCode);

  const fittedScale = Math.min(
    width / (FOCUS_SIZE.width + 2 * FOCUS_MARGIN),
    focus.height / (FOCUS_SIZE.height + 2 * FOCUS_MARGIN),
  );
  const scale = country
    ? Math.max(fittedScale, MIN_SCALE, width / (1.6 * DRAWN_RADIUS))
    : (0.9 * width) / globeRadius;
  const centerY = focus.top + (country ? focus.height / 2 : FOCUS_MARGIN + scale * globeRadius);

  return (
    <Svg width={width} height={height}>
      <G transform={`translate(${width / 2} ${centerY}) scale(${scale})`} strokeLinejoin="round">
        <Glow
          color={colors[color]}
          innerRadius={globeRadius}
          radius={globeRadius + ATMOSPHERE_HEIGHT}
        />
        <Circle r={globeRadius} fill={colors.mapSea} />
        <Path d={landPath} fill={colors.mapLand} stroke={colors.mapBorder} strokeWidth={0.5} />
        {country && <CountryHighlight {...country} color={colors[color]} />}
      </G>
      <EdgeFade width={width} height={height} />
    </Svg>
  );
}

function CountryHighlight({
  path,
  needsMarker,
  color,
}: CountryOutline & { color: string }): ReactElement {
  return (
    <>
      <Glow color={color} innerRadius={0} radius={GLOW_RADIUS} />
      {needsMarker ? (
        <Circle r={6} fill={color} stroke={color} strokeWidth={18} strokeOpacity={0.3} />
      ) : (
        <Path d={path} fill={color} fillOpacity={0.5} stroke={color} strokeWidth={1.1} />
      )}
    </>
  );
}

interface GlowProps {
  color: string;
  /** Where the fade begins. */
  innerRadius: number;
  radius: number;
}

function Glow({ color, innerRadius, radius }: GlowProps): ReactElement {
  const gradientId = useId();
  const innerOffset = innerRadius / radius;
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={innerOffset} stopColor={color} stopOpacity={0.3} />
          <Stop offset={(innerOffset + 1) / 2} stopColor={color} stopOpacity={0.11} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={radius} fill={`url(#${gradientId})`} />
    </>
  );
}

/** Blends the map into the background behind the status bar and the cards. */
function EdgeFade({ width, height }: Size): ReactElement {
  const { background } = useColors();
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0%" y1="0%" x2="0%" y2="100%">
          <Stop offset={0} stopColor={background} stopOpacity={0.85} />
          <Stop offset={0.15} stopColor={background} stopOpacity={0} />
          <Stop offset={0.45} stopColor={background} stopOpacity={0} />
          <Stop offset={0.84} stopColor={background} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden', pointerEvents: 'none' },
});
