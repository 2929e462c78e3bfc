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

import { getMapView, getVisiblePath, type CountryOutline } from '@/map/map-view';
import type { Bounds } from '@/map/orthographic-projection';
import { FOCUS_SIZE } from '@/map/world-map';
import { spacing, useColors, type ColorName } from '@/ui/theme';

// In map units.
const FOCUS_MARGIN = 24;
const ATMOSPHERE_HEIGHT = 40;
const GLOW_RADIUS = 150;

/** In dp. Below this `focus.height` a country would overlap the wordmark, so the globe is shown. */
const MIN_COUNTRY_FOCUS_HEIGHT = 72;

// Relative to the backdrop's size.
const GLOBE_RADIUS_RATIO = 0.9;
const FADE_END_RATIO = 0.84;
/** The globe grows with the width, up to this multiple of the height. */
const MAX_GLOBE_ASPECT_RATIO = 2;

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
  const canFitCountry = focus.height >= MIN_COUNTRY_FOCUS_HEIGHT;
  const { globeRadius, landRings, country } = getMapView(canFitCountry ? countryCode : null);

  const countryScale = Math.min(
    width / (FOCUS_SIZE.width + 2 * FOCUS_MARGIN),
    focus.height / (FOCUS_SIZE.height + 2 * FOCUS_MARGIN),
  );
  const globeScale =
    (GLOBE_RADIUS_RATIO * Math.min(width, MAX_GLOBE_ASPECT_RATIO * height)) / globeRadius;
  const scale = country ? countryScale : globeScale;
  const centerX = width / 2;
  const centerY = focus.top + (country ? focus.height / 2 : spacing.xl + scale * globeRadius);
  const viewport = {
    left: -centerX / scale,
    top: -centerY / scale,
    right: centerX / scale,
    bottom: (FADE_END_RATIO * height - centerY) / scale,
  };

  return (
    <Svg width={width} height={height}>
      <G transform={`translate(${centerX} ${centerY}) scale(${scale})`} strokeLinejoin="round">
        <Glow
          color={colors[color]}
          innerRadius={globeRadius}
          radius={globeRadius + ATMOSPHERE_HEIGHT}
        />
        <Circle r={globeRadius} fill={colors.mapSea} />
        <Path
          d={getVisiblePath(landRings, viewport)}
          fill={colors.mapLand}
          stroke={colors.mapBorder}
          strokeWidth={0.5}
        />
        {country && <CountryHighlight {...country} viewport={viewport} color={colors[color]} />}
      </G>
      <EdgeFade width={width} height={height} />
    </Svg>
  );
}

interface CountryHighlightProps extends CountryOutline {
  viewport: Bounds;
  color: string;
}

function CountryHighlight({
  rings,
  needsMarker,
  viewport,
  color,
}: CountryHighlightProps): ReactElement {
  const path = getVisiblePath(rings, viewport);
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
          <Stop offset={FADE_END_RATIO} stopColor={background} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden', pointerEvents: 'none' },
});
