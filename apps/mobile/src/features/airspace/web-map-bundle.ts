export { InteractiveMap } from './interactive-map';
export { loadMapResources } from './map-view/create-web-map';
