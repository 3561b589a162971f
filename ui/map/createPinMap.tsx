import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import { useQuery } from '@tanstack/react-query';
import { useMemo, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { buildMapStyle, MAP_ZOOM, type MapUrls } from '../../core/mapStyle';
import type { PinMapProps } from '../../core/services';
import { createThemedStyles, spacing, useAppTheme } from '../../theme';
import { Text } from '../Text';

export interface MapCanvasProps {
  mapStyle: StyleSpecification;
  center: [longitude: number, latitude: number];
  zoom: number;
}

/** A MapLibre implementation and the addresses at which it can read the bundled files. */
export interface MapRenderer {
  Canvas: ComponentType<MapCanvasProps>;
  urls: MapUrls;
}

/** Creates `Services.PinMap`. `loadRenderer` runs when a map first mounts. */
export function createPinMap(loadRenderer: () => Promise<MapRenderer>): ComponentType<PinMapProps> {
  return function PinMap({ point: { lat, lon }, accessibilityLabel }) {
    const { t } = useTranslation('map');
    const { dark } = useAppTheme();
    const styles = useStyles();
    const { data: renderer, isError } = useQuery({
      queryKey: ['mapRenderer'],
      queryFn: loadRenderer,
      staleTime: Infinity,
    });
    const mapStyle = useMemo(
      () => renderer && buildMapStyle({ lat, lon }, renderer.urls, dark),
      [renderer, lat, lon, dark],
    );

    if (isError) {
      return (
        <View style={[styles.frame, styles.message]}>
          <Text variant="secondary" align="center">
            {t('unavailable')}
          </Text>
        </View>
      );
    }
    return (
      <View accessible role="img" aria-label={accessibilityLabel} style={styles.frame}>
        {renderer && mapStyle && (
          <View aria-hidden style={styles.canvas}>
            <renderer.Canvas mapStyle={mapStyle} center={[lon, lat]} zoom={MAP_ZOOM} />
          </View>
        )}
      </View>
    );
  };
}

const useStyles = createThemedStyles((palette) => ({
  frame: { flex: 1, backgroundColor: palette.control },
  message: { justifyContent: 'center', padding: spacing.md },
  // Touches pass through, so that a drag on the map scrolls the screen.
  canvas: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
}));
