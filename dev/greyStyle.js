import { GREY_STYLE, omitTextLayers } from '../src/components/map/mapStyle';

/** The grey base and an overlay as one style, which is what a phone draws without a base map. */
export const buildGreyStyle = ({ sources, layers }) => ({
  ...GREY_STYLE,
  sources,
  layers: [...GREY_STYLE.layers, ...omitTextLayers(layers)],
});
