import minBy from 'lodash/minBy';

/**
 * The interface between the Map tab and a renderer: Mapbox on a phone, or a stand-in.
 *
 * @typedef {object} MapRendererProps
 * @property {{sources: object, layers: object[]}} overlay Style-spec sources and layers.
 * @property {{id: string, position: number[], element: import('react').ReactElement}[]} markers
 * @property {{sw: number[], ne: number[]}} bounds The camera fits them whenever they change.
 * @property {{top: number, right: number, bottom: number, left: number}} padding Around `bounds`.
 * @property {number} bottomInset The height that a panel covers; the attribution stays above it.
 * @property {number} loadAttempt A new value retries a base map that failed to load.
 * @property {(feature: object | null) => void} onPress A press on a cluster zooms in instead.
 * @property {(zoom: number) => void} onZoomChange
 * @property {(hasBaseMap: boolean) => void} onBaseMapChange
 */

export const ZOOM_RANGE = { min: 6, max: 17 };
export const CAMERA_ANIMATION_MS = 500;

/** The sources that respond to a press, bottom to top, each with the side of its square hitbox. */
export const HITBOX_SIZE_BY_SOURCE = { districts: 1, density: 1, complexes: 44 };

/** Chooses among the `features` in a hitbox: the point nearest to the press, or the first polygon. */
export function findPressedFeature(features, [pressLng, pressLat]) {
  if (features[0].geometry.type !== 'Point') return features[0];
  return minBy(features, ({ geometry }) => {
    const [lng, lat] = geometry.coordinates;
    return Math.hypot(lng - pressLng, lat - pressLat);
  });
}
