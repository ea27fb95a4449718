export { InteractiveMap } from './interactive-map';
export { preloadWebMap } from './map-view/create-web-map';
